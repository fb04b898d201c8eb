import type { rewardEndpoints } from '@partiu/contract';
import { defineModule } from '../../module';
import { createReward, listVenueRewards, updateReward } from './catalogue';
import { redeemReward } from './redeem';
import { confirmRedemption, getRedemption, listRedemptions } from './redemptions';
import { refundOverdueCodes } from './refunds';
import { searchRewards } from './search';

export const rewards = defineModule<Omit<typeof rewardEndpoints, 'listLedger'>>(
  {
    searchRewards,
    listVenueRewards,
    createReward,
    updateReward,
    redeemReward,
    listRedemptions,
    getRedemption,
    confirmRedemption,
  },
  { sweeps: { refundOverdueCodes } },
);
