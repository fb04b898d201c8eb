import type { venueEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { forgetUnusedPhotos } from '../photos/forgetUnused';
import { servePhotos } from '../photos/servePhotos';
import { uploadPhoto } from '../photos/uploadPhoto';
import { countHeld } from './affected';
import { invitationMail } from './invitationMail';
import { readVenue } from './readVenue';
import { inviteStaff, leaveStaff, listStaff, removeStaff } from './staff';
import { createVenue, updateVenue } from './writeVenue';

export const venues = defineModule<typeof venueEndpoints>(
  {
    createVenue,
    getVenue: (ctx, { id }) => readVenue(ctx, id),
    updateVenue,
    countHeldPlaces: async (ctx, { id }) => countHeld(ctx, await readVenue(ctx, id)),
    uploadPhoto,
    listStaff,
    inviteStaff,
    removeStaff,
    leaveStaff,
  },
  { mails: [invitationMail], routes: servePhotos, sweeps: { forgetUnusedPhotos } },
);
