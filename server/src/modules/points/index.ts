import type { Endpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { listLedger } from './ledger';

export const points = defineModule<Pick<Endpoints, 'listLedger'>>({ listLedger });
