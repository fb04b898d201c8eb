import { addressLine, type EventDetail, type Venue } from '@partiu/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlaceFields } from '../../form/place/PlaceFields';
import { Button, Panel, Stack, SwitchRow, Text } from '../../ui';
import type { EventForm } from './useEventForm';

interface Props {
  form: EventForm;
  venue: Venue;
  event?: EventDetail;
}

export function WhereFields({ form, venue, event }: Props) {
  const { t } = useTranslation();
  const { value: where, onChange } = useController({ control: form.control, name: 'where' }).field;
  const { isSubmitted } = form.formState;
  const elsewhere = event?.hasOwnAddress ? 'saved' : 'typed';

  return (
    <Panel padded title={t('events.page.where')}>
      <SwitchRow
        flush
        title={t('events.editor.atVenue')}
        subtitle={addressLine(venue)}
        value={where === 'venue'}
        onChange={(atVenue) => {
          onChange(atVenue ? 'venue' : elsewhere);
          // Fields that have just been hidden must not keep their errors.
          if (atVenue && isSubmitted) void form.trigger();
        }}
      />
      {where === 'saved' && (
        <Stack>
          <Text variant="bodyStrong">{event?.address}</Text>
          <Button
            variant="secondary"
            icon="location-outline"
            title={t('events.editor.changeAddress')}
            onPress={() => onChange('typed')}
          />
        </Stack>
      )}
      {where === 'typed' && <PlaceFields form={form} kind="door" />}
    </Panel>
  );
}
