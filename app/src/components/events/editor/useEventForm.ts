import {
  addressLine,
  endpoints,
  field,
  limits,
  localStartOf,
  timeOf,
  type EventDetail,
  type Venue,
} from '@partiu/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { useCreateEventMutation, useUpdateEventMutation } from '../../../services/api/events';
import { useSubmitForm } from '../../form';
import { blankPlace, placeSchema, type PlaceValues } from '../../form/place/placeValues';
import { useToast } from '../../ui';
import { counted } from '../eventText';

const eventInput = endpoints.createEvent.input;

const actsIn = (lineup: string) => lineup.split('\n').filter((act) => act.trim());

/** An event keeps its address as one line, so a `saved` one cannot go back into fields. */
const place = z.discriminatedUnion('where', [
  z.object({ where: z.enum(['venue', 'saved']) }),
  placeSchema
    .extend({ where: z.literal('typed') })
    .refine((typed) => lineOf(typed).length <= limits.addressLine, {
      path: ['street'],
      error: () => i18n.t('events.editor.longAddress'),
    }),
]);

const lineOf = ({ street = '', number = '', district = '', city = '', state = '' }: PlaceValues) =>
  addressLine({ street, number, district, city, state });

function schemaFor({ localNow }: Venue, event?: EventDetail) {
  const onList = event?.confirmedCount ?? 0;
  const details = eventInput
    .pick({ name: true, description: true, poster: true, priceTiers: true })
    .extend({
      lineup: z
        .string()
        .refine(
          (lineup) => eventInput.shape.lineup.safeParse(actsIn(lineup)).success,
          i18n.t('events.editor.longLineup', { acts: limits.lineup, letters: limits.name }),
        ),
      capacity: eventInput.shape.capacity.refine(
        (capacity) => !capacity || capacity >= onList,
        i18n.t('events.editor.belowList', counted(onList)),
      ),
    });
  const start = z.object({ date: field.date, time: field.clockTime }).refine(
    ({ date, time }) => {
      const local = localStartOf(date, time);
      return local > localNow || local === event?.localStartsAt;
    },
    {
      path: ['time'],
      error: i18n.t('events.editor.inPast'),
      when: ({ issues }) => issues.length === 0,
    },
  );
  return details.and(start).and(place);
}

type Schema = ReturnType<typeof schemaFor>;

function toInput(values: z.output<Schema>) {
  const { name, description, poster, priceTiers, capacity } = values;
  return {
    name,
    description,
    poster,
    priceTiers,
    capacity,
    lineup: actsIn(values.lineup),
    localStartsAt: localStartOf(values.date, values.time),
    ...(values.where === 'venue' && { address: null }),
    ...(values.where === 'typed' && { address: lineOf(values), lat: values.lat, lng: values.lng }),
  };
}

/** The form may have opened on a copy kept offline, so what was not touched must not be sent back. */
function changesTo(event: EventDetail, input: ReturnType<typeof toInput>): Partial<typeof input> {
  const { lat, lng, ...rest } = input;
  const before: Record<string, unknown> = {
    ...event,
    address: event.hasOwnAddress ? event.address : null,
  };
  const changed = Object.entries(rest).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  return { ...Object.fromEntries(changed), lat, lng };
}

/** The editor's form, for a new event or for `event`. Its date is the night's, as in a reservation. */
export function useEventForm(venue: Venue, event?: EventDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [opened] = useState(event);
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();

  return useSubmitForm<z.input<Schema> & PlaceValues, z.output<Schema>, EventDetail>({
    schema: schemaFor(venue, event),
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
