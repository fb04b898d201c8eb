import { endpoints, hasHours, weekdays, type Venue, type Weekday } from '@partiu/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { Notice, Panel, PanelRow } from '../../components/ui';
import { DayHoursSheet } from '../../components/venues/hours/DayHoursSheet';
import { rangeOf, spanAround } from '../../components/venues/slotRange';
import { useVenueForm } from '../../components/venues/useVenueForm';
import { VenueLoader } from '../../components/venues/VenueLoader';
import { formatOpeningHours } from '../../utils/format';

const schema = endpoints.createVenue.input.pick({ hours: true }).required();

export function VenueHoursScreen() {
  const { t } = useTranslation();
  return (
    <VenueLoader title={t('venues.hours.title')}>
      {(venue) => <HoursForm venue={venue} />}
    </VenueLoader>
  );
}

function HoursForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const form = useVenueForm(schema, { hours: venue.hours });
  const { value: hours, onChange } = useController({ control: form.control, name: 'hours' }).field;
  const [sheet, setSheet] = useState({ day: 'mon' as Weekday, open: false, visit: 0 });
  const isStated = hasHours(hours);
  const suggestion = Object.values(hours).flat()[0] ?? spanAround(rangeOf(venue.slots));

  function edit(day: Weekday) {
    if (!isStated) onChange({ [day]: [suggestion] });
    setSheet({ day, open: true, visit: sheet.visit + 1 });
  }

  return (
    <FormScreen title={t('venues.hours.title')} form={form}>
      {!isStated && <Notice icon="bulb" message={t('venues.hours.start')} />}
      <Panel hint={t(isStated ? 'venues.hours.hint' : 'venues.hours.noneHint')}>
        {weekdays.map((day) => (
          <PanelRow
            key={day}
            title={t(`common.weekdays.${day}`)}
            value={
              hours[day]?.map(formatOpeningHours).join('\n') ||
              (isStated ? t('venues.hours.closed') : undefined)
            }
            onPress={() => edit(day)}
          />
        ))}
      </Panel>
      <DayHoursSheet
        key={sheet.visit}
        open={sheet.open}
        onClose={() => setSheet({ ...sheet, open: false })}
        day={sheet.day}
        hours={hours}
        suggestion={suggestion}
        onChange={onChange}
      />
    </FormScreen>
  );
}
