import type { Module } from '../module';
import { accounts } from './accounts';
import { addresses } from './addresses';
import { notifications } from './notifications';

export const modules: Module[] = [accounts, addresses, notifications];
