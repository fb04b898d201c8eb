import { account } from './account';
import { addresses } from './addresses';
import { auth } from './auth';
import { common } from './common';
import { discover } from './discover';
import { errors } from './errors';
import { events } from './events';
import { floor } from './floor';
import { points } from './points';
import { reservations } from './reservations';
import { ui } from './ui';
import { venues } from './venues';

export const english = {
  account,
  addresses,
  auth,
  common,
  discover,
  errors,
  events,
  floor,
  points,
  reservations,
  ui,
  venues,
};
