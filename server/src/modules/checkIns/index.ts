import type { Endpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { checkIn } from './checkIn';
import { codesFor, eventDoor, venueDoor } from './doors';

export const checkIns = defineModule<Pick<Endpoints, 'getVenueQr' | 'getEventQr' | 'checkIn'>>({
  getVenueQr: async (ctx, { id }) =>
    codesFor(ctx, await venueDoor(ctx, id).executeTakeFirstOrThrow()),
  getEventQr: async (ctx, { id }) =>
    codesFor(ctx, await eventDoor(ctx, id).executeTakeFirstOrThrow()),
  checkIn,
});
