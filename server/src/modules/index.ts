import type { Module } from '../module';
import { accounts } from './accounts';
import { addresses } from './addresses';
import { events } from './events';
import { floor } from './floor';
import { menu } from './menu';
import { notifications } from './notifications';
import { reservations } from './reservations';
import { venues } from './venues';

export const modules: Module[] = [
  accounts,
  addresses,
  events,
  notifications,
  floor,
  reservations,
  menu,
  venues,
];
