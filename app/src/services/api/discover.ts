import { endpoints, type VenueSummary } from '@partiu/contract';
import { api, itemsOf, pagedRead, read, write } from '.';

const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchVenues: pagedRead(build, endpoints.searchVenues, {
      tags: ({ date }) => (date ? ['venues', 'reviews', 'slots'] : ['venues', 'reviews']),
      keepOffline: true,
      latestOnly: true,
    }),
    getUsualCrowd: read(build, endpoints.getUsualCrowd, { keepOffline: true }),
    listFavourites: pagedRead(build, endpoints.listFavourites, {
      tags: ['favourites', 'venues', 'reviews'],
      keepOffline: true,
    }),
    addFavourite: write(build, endpoints.addFavourite, { refreshes: ['favourites'] }),
    removeFavourite: write(build, endpoints.removeFavourite, { refreshes: ['favourites'] }),
  }),
});

export const {
  useSearchVenuesInfiniteQuery,
  useGetUsualCrowdQuery,
  useListFavouritesInfiniteQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
} = discoverApi;

/** A venue as a list last showed it, for its page to paint before its own answer comes. */
export function selectVenueCard(
  state: { api: ReturnType<typeof api.reducer> },
  id: string,
): VenueSummary | undefined {
  const { searchVenues, listFavourites } = discoverApi.endpoints;
  const searches = discoverApi.util.selectCachedArgsForQuery(state, 'searchVenues');
  return [
    listFavourites.select()(state),
    ...searches.map((args) => searchVenues.select(args)(state)),
  ]
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .flatMap(({ data }) => itemsOf(data))
    .find((venue) => venue.id === id);
}
