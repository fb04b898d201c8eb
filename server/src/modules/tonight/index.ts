import type { tonightEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { getTonight } from './getTonight';
import { listWeekFigures } from './weekFigures';

export const tonight = defineModule<typeof tonightEndpoints>({ getTonight, listWeekFigures });
