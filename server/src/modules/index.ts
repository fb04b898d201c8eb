import type { Module } from '../module';
import { accounts } from './accounts';
import { addresses } from './addresses';
import { menu } from './menu';
import { notifications } from './notifications';
import { venues } from './venues';

export const modules: Module[] = [accounts, addresses, notifications, menu, venues];
