import type { checkInEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { listChallenges, listVenueChallenges } from './lists';
import { createChallenge, endChallenge } from './manage';

export const challenges = defineModule<
  Omit<typeof checkInEndpoints, 'getVenueQr' | 'getEventQr' | 'checkIn'>
>({
  listChallenges,
  listVenueChallenges,
  createChallenge,
  endChallenge,
});
