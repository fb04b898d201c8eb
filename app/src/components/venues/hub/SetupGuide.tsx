import { hasHours, type Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, PanelRow, ProgressBar, Stack, Text } from '../../ui';
import { mostSlotsInADay } from '../slotRange';
import { PublishButton } from './PublishButton';

/** Leads from an empty venue to a published one. No step is required. */
export function SetupGuide({ venue, dishes = 0 }: { venue: Venue; dishes?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    { name: 'photo', icon: 'camera', route: 'VenuePhotos', done: venue.photos.length > 0 },
    { name: 'hours', icon: 'time', route: 'VenueHours', done: hasHours(venue.hours) },
    { name: 'menu', icon: 'restaurant', route: 'MenuEditor', done: dishes > 0 },
    { name: 'door', icon: 'location', route: 'VenueAddress', done: venue.precision === 'device' },
  ] as const;
  const done = steps.filter((step) => step.done).length;
  const progress = t('venues.setup.progress', { done, total: steps.length });
  const tables = mostSlotsInADay(venue.slots, venue.hours) * venue.slotCapacity;

  return (
    <Card>
      <Stack gap="none">
        <Text heading variant="subheading">
          {t(done === steps.length ? 'venues.setup.ready' : 'venues.setup.title')}
        </Text>
        <Text variant="caption" tone="secondary">
          {progress}
        </Text>
      </Stack>
      <ProgressBar label={progress} value={done} max={steps.length} />
      <Stack gap="none">
        {steps.map((step) => (
          <PanelRow
            key={step.name}
            flush
            icon={step.done ? 'checkmark' : step.icon}
            tone={step.done ? 'success' : 'brand'}
            title={t(`venues.setup.${step.name}`)}
            label={step.done ? `${t(`venues.setup.${step.name}`)}: ${t('common.done')}` : undefined}
            onPress={() => navigation.navigate(step.route)}
          />
        ))}
      </Stack>
      <PublishButton venue={venue} />
      <Text variant="caption" tone="quiet" align="center">
        {t('venues.setup.tables', { count: tables })}
      </Text>
    </Card>
  );
}
