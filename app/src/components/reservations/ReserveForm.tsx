import { endpoints, limits, serviceDayOf, type Venue } from '@partiu/contract';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/actions';
import { useCreateReservationMutation } from '../../services/api/reservations';
import { formatDay } from '../../utils/format';
import { ContactFields, DayPicker, FormTextField, SubmitButton, useSubmitForm } from '../form';
import { QueryView } from '../query';
import { Panel, Screen, SectionHeader, Skeleton, Stack, StepperRow, useCelebration } from '../ui';
import { AfterMidnightNote } from './AfterMidnightNote';
import { SlotPicker } from './SlotPicker';
import type { TableChoice } from './useTableChoice';

// Only what is typed belongs to the form, so that leaving asks a question only when text would be lost.
const typed = endpoints.createReservation.input.pick({ note: true, fullName: true, phone: true });

export function ReserveForm({ venue, choice }: { venue: Venue; choice: TableChoice }) {
  const { t } = useTranslation();
  const celebrate = useCelebration();
  const [reserve] = useCreateReservationMutation();
  const today = choice.slots.data?.today ?? serviceDayOf(venue.localNow);
  const { date = today, slot = '', partySize, choose } = choice;

  const form = useSubmitForm({
    schema: typed,
    defaultValues: { note: '' },
    send: (details) => reserve({ venueId: venue.id, date, slot, partySize, ...details }).unwrap(),
    onSaved({ status }) {
      const outcome = status === 'approved' ? 'booked' : 'sent';
      celebrate({
        title: t(`reservations.form.${outcome}`),
        message: t(`reservations.form.${outcome}Message`),
      });
      openTab('Reservations', { when: 'upcoming' });
    },
  });

  const summary = slot
    ? t('reservations.form.send', { count: partySize, day: formatDay(date, today), slot })
    : t('reservations.form.pickTime');

  return (
    <Screen
      scroll
      title={t('reservations.form.title')}
      subtitle={venue.name}
      footer={
        <Stack gap="xs">
          {!!slot && <AfterMidnightNote date={date} slot={slot} align="center" />}
          <SubmitButton form={form} title={summary} disabled={!slot} />
        </Stack>
      }
    >
      <DayPicker
        venue={venue}
        today={today}
        value={date}
        onChange={(day) => choose({ date: day })}
      />
      <Panel>
        <StepperRow
          title={t('reservations.form.party')}
          subtitle={t('reservations.form.partyLimit', { max: venue.maxParty })}
          value={partySize}
          min={1}
          max={venue.maxParty}
          onChange={(size) => choose({ partySize: size })}
        />
      </Panel>
      <Stack>
        <SectionHeader title={t('reservations.form.time')} />
        <QueryView query={choice.slots} skeleton={<Skeleton height={136} />}>
          {(day) => <SlotPicker venueId={venue.id} day={day} choice={choice} />}
        </QueryView>
      </Stack>
      <Stack>
        <SectionHeader title={t('reservations.form.details')} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('reservations.form.note')}
          placeholder={t('reservations.form.notePlaceholder')}
          limit={limits.note}
          multiline
        />
        <ContactFields form={form} />
      </Stack>
    </Screen>
  );
}
