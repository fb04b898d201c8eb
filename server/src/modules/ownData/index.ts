import type { ownDataEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { deleteMe } from './deleteMe';
import { exportMe } from './exportMe';

export const ownData = defineModule<typeof ownDataEndpoints>({ exportMe, deleteMe });
