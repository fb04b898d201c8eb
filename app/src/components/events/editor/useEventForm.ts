import { timeOf, type EventDetail, type Venue } from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateEventMutation, useUpdateEventMutation } from '../../../services/api/events';
import { useSubmitForm } from '../../form';
import { blankPlace, type PlaceValues } from '../../form/place/placeValues';
import { useToast } from '../../ui';
import { changesTo, eventSchema, toInput, type EventSchema } from './eventValues';

/** The editor's form, for a new event or for `event`. Its date is the night's, as in a reservation. */
export function useEventForm(venue: Venue, event?: EventDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [opened] = useState(event);
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();

  return useSubmitForm<z.input<EventSchema> & PlaceValues, z.output<EventSchema>, EventDetail>({
    schema: eventSchema(venue, event),
    defaultValues: {
      ...blankPlace,
      name: event?.name ?? '',
      description: event?.description ?? '',
      poster: event?.poster ?? null,
      date: event?.date,
      time: event && timeOf(event.localStartsAt),
      lineup: event?.lineup.join('\n') ?? '',
      priceTiers: event?.priceTiers ?? [],
      capacity: event?.capacity ?? null,
      where: event?.hasOwnAddress ? 'saved' : 'venue',
    },
    send: (values) =>
      opened
        ? updateEvent({ id: opened.id, ...changesTo(opened, toInput(values)) }).unwrap()
        : createEvent({ id: venue.id, ...toInput(values) }).unwrap(),
    onSaved() {
      toast.success(t(event ? 'common.saved' : 'events.editor.published'));
      navigation.goBack();
    },
  });
}

export type EventForm = ReturnType<typeof useEventForm>;
