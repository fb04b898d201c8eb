import {
  endpoints,
  limits,
  serviceDayOf,
  shiftDate,
  weekdayOf,
  type Venue,
} from '@partiu/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { Button, EmptyState, IconButton, Panel, PanelRow } from '../../components/ui';
import { useVenueForm } from '../../components/venues/useVenueForm';
import { VenueLoader } from '../../components/venues/VenueLoader';
import { useDevice } from '../../services/device';
import { formatDate } from '../../utils/format';

const schema = endpoints.createVenue.input.pick({ closedDates: true }).required();

export function VenueClosedDatesScreen() {
  const { t } = useTranslation();
  return (
    <VenueLoader title={t('venues.closed.title')}>
      {(venue) => <ClosedDatesForm venue={venue} />}
    </VenueLoader>
  );
}

function ClosedDatesForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [picking, setPicking] = useState(false);
  const today = serviceDayOf(venue.localNow);
  const form = useVenueForm(schema, {
    closedDates: venue.closedDates.filter((date) => date >= today),
  });
  const { value: dates, onChange } = useController({
    control: form.control,
    name: 'closedDates',
  }).field;
  const latest = dates.at(-1);
  const add = {
    icon: 'add',
    title: t('venues.closed.add'),
    onPress: () => setPicking(true),
  } as const;

  return (
    <FormScreen
      title={t('venues.closed.title')}
      form={form}
      nothingToSave={!latest && !form.formState.isDirty}
    >
      {latest ? (
        <>
          <Panel hint={t('venues.closed.hint')}>
            {dates.map((date) => (
              <PanelRow
                key={date}
                icon="calendar-clear"
                title={formatDate(date, 'withYear')}
                subtitle={t(`common.weekdays.${weekdayOf(date)}`)}
                trailing={
                  <IconButton
                    variant="plain"
                    icon="trash-outline"
                    tone="danger"
                    label={t('venues.closed.remove', { date: formatDate(date, 'withYear') })}
                    onPress={() => onChange(dates.filter((other) => other !== date))}
                  />
                }
              />
            ))}
          </Panel>
          <Button {...add} variant="secondary" disabled={dates.length >= limits.closedDates} />
        </>
      ) : (
        <EmptyState
          icon="calendar-clear"
          title={t('venues.closed.empty')}
          message={t('venues.closed.hint')}
          action={add}
        />
      )}
      {picking && (
        <DateTimePicker
          mode="date"
          title={add.title}
          value={latest ? shiftDate(latest, 1) : today}
          minDate={today}
          onPick={(date) => onChange([...new Set([...dates, date])].sort())}
          onClose={() => setPicking(false)}
        />
      )}
    </FormScreen>
  );
}
