import { endpoints, toRequest, type Answer } from '@partiu/contract';
import { api, pagedRead, write } from '.';

/** A rating shows on every card of its venue. */
const rated = { refreshes: ['reviews', 'venues', 'favourites'] } as const;

export const {
  useListReviewsInfiniteQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useReplyToReviewMutation,
  useCreateReportMutation,
  useListBlocksInfiniteQuery,
  useBlockAuthorMutation,
  useUnblockAuthorMutation,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useExportMeMutation,
  useDeleteMeMutation,
  useSignOutEverywhereMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listReviews: pagedRead(build, endpoints.listReviews, {
      tags: ['reviews', 'blocks'],
      keepOffline: true,
    }),
    saveReview: write(build, endpoints.saveReview, rated),
    deleteReview: write(build, endpoints.deleteReview, rated),
    replyToReview: write(build, endpoints.replyToReview, { refreshes: ['reviews'] }),
    createReport: write(build, endpoints.createReport),
    listBlocks: pagedRead(build, endpoints.listBlocks, { tags: ['blocks'] }),
    blockAuthor: write(build, endpoints.blockAuthor, { refreshes: ['blocks'] }),
    unblockAuthor: write(build, endpoints.unblockAuthor, { refreshes: ['blocks'] }),
    listNotifications: pagedRead(build, endpoints.listNotifications, {
      tags: ['notifications'],
      keepOffline: true,
    }),
    markNotificationsRead: write(build, endpoints.markNotificationsRead, {
      refreshes: ['notifications', 'me'],
    }),
    // As a query it would be downloaded again at every refresh.
    exportMe: build.mutation<Answer<typeof endpoints.exportMe>, void>({
      query: () => toRequest(endpoints.exportMe),
    }),
    deleteMe: write(build, endpoints.deleteMe),
    signOutEverywhere: write(build, endpoints.signOutEverywhere),
  }),
});
