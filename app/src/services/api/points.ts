import { endpoints } from '@partiu/contract';
import { api, pagedRead, read, write } from '.';

export const {
  useGetVenueQrQuery,
  useGetEventQrQuery,
  useCheckInMutation,
  useListChallengesInfiniteQuery,
  useListVenueChallengesQuery,
  useCreateChallengeMutation,
  useEndChallengeMutation,
  useListLedgerInfiniteQuery,
  useSearchRewardsInfiniteQuery,
  useListVenueRewardsInfiniteQuery,
  useCreateRewardMutation,
  useUpdateRewardMutation,
  useRedeemRewardMutation,
  useListRedemptionsInfiniteQuery,
  useGetRedemptionQuery,
  useConfirmRedemptionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getVenueQr: read(build, endpoints.getVenueQr, { tags: ['venues'] }),
    getEventQr: read(build, endpoints.getEventQr, { tags: ['events'] }),
    checkIn: write(build, endpoints.checkIn, {
      refreshes: [
        'me',
        'points',
        'challenges',
        'rewards',
        'venues',
        'reviews',
        'reservations',
        'events',
      ],
    }),

    listChallenges: pagedRead(build, endpoints.listChallenges, {
      tags: ['challenges'],
      keepOffline: true,
    }),
    listVenueChallenges: read(build, endpoints.listVenueChallenges, {
      tags: ['challenges'],
      keepOffline: true,
    }),
    createChallenge: write(build, endpoints.createChallenge, { refreshes: ['challenges'] }),
    endChallenge: write(build, endpoints.endChallenge, { refreshes: ['challenges'] }),

    listLedger: pagedRead(build, endpoints.listLedger, { tags: ['points'], keepOffline: true }),

    searchRewards: pagedRead(build, endpoints.searchRewards, {
      tags: ['rewards'],
      keepOffline: true,
    }),
    listVenueRewards: pagedRead(build, endpoints.listVenueRewards, {
      tags: ['rewards'],
      keepOffline: true,
    }),
    createReward: write(build, endpoints.createReward, { refreshes: ['rewards'] }),
    updateReward: write(build, endpoints.updateReward, { refreshes: ['rewards'] }),
    redeemReward: write(build, endpoints.redeemReward, {
      refreshes: ['me', 'points', 'rewards', 'redemptions'],
    }),

    listRedemptions: pagedRead(build, endpoints.listRedemptions, {
      tags: ['redemptions'],
      keepOffline: true,
    }),
    getRedemption: read(build, endpoints.getRedemption, {
      tags: ['redemptions'],
      keepOffline: true,
    }),
    confirmRedemption: write(build, endpoints.confirmRedemption, { refreshes: ['tonight'] }),
  }),
});
