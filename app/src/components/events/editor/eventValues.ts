import {
  addressLine,
  endpoints,
  field,
  limits,
  localStartOf,
  type EventDetail,
  type Venue,
} from '@partiu/contract';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { changedFields } from '../../form';
import { placeSchema, type PlaceValues } from '../../form/place/placeValues';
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

export function eventSchema({ localNow }: Venue, event?: EventDetail) {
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

export type EventSchema = ReturnType<typeof eventSchema>;

export function toInput(values: z.output<EventSchema>) {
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

/** A typed address always travels with its position. */
export function changesTo(
  event: EventDetail,
  input: ReturnType<typeof toInput>,
): Partial<typeof input> {
  const { lat, lng, ...rest } = input;
  const before = { ...event, address: event.hasOwnAddress ? event.address : null };
  return { ...changedFields(before, rest), lat, lng };
}
