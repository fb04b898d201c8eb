import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Logo, Screen, Stack, Text, WelcomeArt } from '../../components/ui';
import { usePreferences } from '../../hooks/usePreferences';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../utils/theme';

const ROOM_FOR_THE_REST = 470;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const [, change] = usePreferences();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  function lookAround() {
    change({ lookingAround: true });
    openTab('Discover');
  }

  return (
    <Screen bare scroll background="blobs">
      <Stack
        align="center"
        justify="space-around"
        gap="md"
        style={{ flexGrow: 1, paddingTop: top + space.md }}
      >
        <Logo size={56} wordmark="below" />
        <WelcomeArt height={Math.min(300, Math.max(110, height - ROOM_FOR_THE_REST))} />
        <Stack gap="xs">
          <Text heading variant="display" align="center">
            {t('auth.welcome.title')}
          </Text>
          <Text tone="secondary" align="center">
            {t('auth.welcome.message')}
          </Text>
        </Stack>
      </Stack>
      <Stack gap="xs">
        <Button
          size="lg"
          title={t('common.signIn')}
          onPress={() => navigation.navigate('SignInEmail')}
        />
        <Button variant="ghost" title={t('auth.welcome.lookAround')} onPress={lookAround} />
      </Stack>
    </Screen>
  );
}
