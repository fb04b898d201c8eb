import type { User } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, makeStyles, Stack, Text } from '../ui';

export function ProfileHeader({ me }: { me: User | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="xxs">
      <View style={styles.ring}>
        <Avatar name={me?.displayName} size={100} />
      </View>
      <Text heading variant="title" align="center">
        {me ? me.displayName : t('account.visitor.title')}
      </Text>
      <Text tone="secondary" align="center">
        {me ? me.authSubject : t('account.visitor.message')}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, shadows, space }) => ({
  ring: {
    alignSelf: 'center',
    marginBottom: space.xs,
    padding: space.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
