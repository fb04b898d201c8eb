import type { Module } from '../module';
import { accounts } from './accounts';
import { addresses } from './addresses';
import { challenges } from './challenges';
import { checkIns } from './checkIns';
import { discover } from './discover';
import { events } from './events';
import { floor } from './floor';
import { menu } from './menu';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { ownData } from './ownData';
import { pages } from './pages';
import { reviews } from './reviews';
import { points } from './points';
import { reservations } from './reservations';
import { rewards } from './rewards';
import { tonight } from './tonight';
import { venues } from './venues';

export const modules: Module[] = [
  accounts,
  addresses,
  discover,
  events,
  moderation,
  notifications,
  ownData,
  pages,
  reviews,
  floor,
  reservations,
  menu,
  tonight,
  venues,
  checkIns,
  challenges,
  points,
  rewards,
];
