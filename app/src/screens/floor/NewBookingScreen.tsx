import { endpoints, limits, type DayBook } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BookingSlotField } from '../../components/floor/BookingSlotField';
import { DayPicker, FormScreen, FormTextField, useSubmitForm } from '../../components/form';
import { QueryView } from '../../components/query';
import { Panel, SegmentedTabs, Skeleton, StepperRow, useToast } from '../../components/ui';
import { useManagedVenue } from '../../hooks/useManagedVenue';
import type { ScreenProps } from '../../navigation/types';
import { useCreateBookingMutation, useGetDayBookQuery } from '../../services/api/floor';

const schema = endpoints.createBooking.input;

function BookingForm({ date: firstDate, today }: Pick<DayBook, 'date' | 'today'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { id } = useManagedVenue();
  const [createBooking] = useCreateBookingMutation();
  const form = useSubmitForm({
    schema,
    defaultValues: {
      source: 'phone',
      date: firstDate,
      slot: '',
      partySize: 2,
      fullName: '',
      phone: null,
      note: '',
    },
    send: (values) => createBooking({ id, ...values }).unwrap(),
    onSaved() {
      toast.success(t('floor.new.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const source = useController({ control, name: 'source' }).field;
  const date = useController({ control, name: 'date' }).field;
  const party = useController({ control, name: 'partySize' }).field;
  const slot = useController({ control, name: 'slot' });
  const book = useGetDayBookQuery({ id, date: date.value === today ? undefined : date.value });

  function pickDate(picked: string) {
    if (picked !== date.value) slot.field.onChange('');
    date.onChange(picked);
  }

  return (
    <FormScreen title={t('floor.new.title')} form={form} submitTitle={t('floor.new.save')}>
      <SegmentedTabs
        options={schema.shape.source.options.map((value) => ({
          value,
          title: t(`floor.guest.${value}`),
        }))}
        value={source.value}
        onChange={(picked) => {
          source.onChange(picked);
          if (picked === 'walk_in') pickDate(today);
        }}
      />
      <FormTextField
        control={control}
        name="fullName"
        label={t('floor.new.name')}
        autoCapitalize="words"
      />
      <Panel>
        <StepperRow
          title={t('reservations.form.party')}
          min={1}
          max={limits.partySize}
          value={party.value}
          onChange={party.onChange}
        />
      </Panel>
      {source.value === 'phone' && (
        <DayPicker today={today} value={date.value} onChange={pickDate} />
      )}
      <QueryView query={book} skeleton={<Skeleton height={96} />}>
        {(day) => (
          <BookingSlotField
            book={day}
            value={slot.field.value}
            onChange={slot.field.onChange}
            suggest={source.value === 'walk_in'}
            missing={slot.fieldState.invalid}
          />
        )}
      </QueryView>
      <FormTextField
        control={control}
        name="phone"
        kind="phone"
        label={t('reservations.contact.phone')}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('reservations.form.note')}
        limit={limits.note}
      />
    </FormScreen>
  );
}

export function NewBookingScreen({ route }: ScreenProps<'NewBooking'>) {
  const { t } = useTranslation();
  const query = useGetDayBookQuery({ id: useManagedVenue().id, date: route.params?.date });
  return (
    <QueryView query={query} screen={{ title: t('floor.new.title') }}>
      {({ date, today }) => <BookingForm date={date} today={today} />}
    </QueryView>
  );
}
