import type { ComponentProps } from 'react';
import { space } from '../../utils/theme';
import { IconTile, Screen, Stack, Text, type IconName } from '../ui';

interface Props extends Pick<ComponentProps<typeof Screen>, 'footer' | 'onBack' | 'children'> {
  icon: IconName;
  title: string;
  message: string;
}

export function SignInStep({ icon, title, message, children, ...screen }: Props) {
  return (
    <Screen scroll background="wash" gap="xl" {...screen}>
      <Stack gap="xs">
        <IconTile icon={icon} size={56} />
        <Text heading variant="display" style={{ marginTop: space.xs }}>
          {title}
        </Text>
        <Text variant="lead" tone="secondary">
          {message}
        </Text>
      </Stack>
      {children}
    </Screen>
  );
}
