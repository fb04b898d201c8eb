import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { EmptyState, type IconName } from '../ui';

interface Props {
  icon?: IconName;
  title?: string;
  message?: string;
}

/** Takes the place of content that belongs to an account. */
export function SignInPrompt({ icon = 'person-circle-outline', title, message }: Props) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('common.signInFirst.title')}
      message={message ?? t('common.signInFirst.message')}
      action={{ title: t('common.signIn'), onPress: () => requireSignIn() }}
    />
  );
}
