import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlanList } from '../../components/reservations/PlanList';
import { SignInPrompt } from '../../components/shell/SignInPrompt';
import { Screen, SegmentedTabs } from '../../components/ui';
import { useSignedIn } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/types';
import { layout, space } from '../../utils/theme';

const periods = ['upcoming', 'past'] as const;

export function ReservationsScreen({ route, navigation }: ScreenProps<'Reservations'>) {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';

  if (!signedIn)
    return (
      <Screen large scroll title={t('reservations.list.title')}>
        <SignInPrompt icon="ticket" title={t('reservations.list.signIn')} />
      </Screen>
    );

  return (
    <Screen large title={t('reservations.list.title')}>
      <View style={styles.periods}>
        <SegmentedTabs
          options={periods.map((value) => ({ value, title: t(`reservations.list.${value}`) }))}
          value={when}
          onChange={(period) => navigation.setParams({ when: period })}
        />
      </View>
      <PlanList key={when} when={when} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: layout.gutter, paddingVertical: space.xs },
});
