import { endpoints, type Args, type Endpoints, type MenuSection } from '@partiu/contract';
import { api, read, write } from '.';

const changesMenu = { refreshes: ['menu'] } as const;

const venuesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVenue: read(build, endpoints.getVenue, {
      tags: ['venues', 'favourites', 'reviews', 'points'],
      keepOffline: true,
    }),
    createVenue: write(build, endpoints.createVenue, { refreshes: ['me'] }),
    updateVenue: write(build, endpoints.updateVenue, {
      refreshes: ['venues', 'me', 'slots', 'tonight', 'events'],
    }),
    countHeldPlaces: read(build, endpoints.countHeldPlaces),
    uploadPhoto: write(build, endpoints.uploadPhoto),

    listStaff: read(build, endpoints.listStaff, { tags: ['staff'] }),
    inviteStaff: write(build, endpoints.inviteStaff, { refreshes: ['staff'] }),
    removeStaff: write(build, endpoints.removeStaff, { refreshes: ['staff'] }),
    leaveStaff: write(build, endpoints.leaveStaff, { refreshes: ['me'] }),

    getMenu: read(build, endpoints.getMenu, { tags: ['menu'], keepOffline: true }),
    createMenuSection: write(build, endpoints.createMenuSection, changesMenu),
    updateMenuSection: write(build, endpoints.updateMenuSection, changesMenu),
    deleteMenuSection: write(build, endpoints.deleteMenuSection, changesMenu),
    createMenuItem: write(build, endpoints.createMenuItem, changesMenu),
    updateMenuItem: write(build, endpoints.updateMenuItem, changesMenu),
    deleteMenuItem: write(build, endpoints.deleteMenuItem, changesMenu),
  }),
});

venuesApi.enhanceEndpoints({
  endpoints: {
    updateVenue: {
      // An editor opened before the refresh arrives must start from what was just saved.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const saved = await queryFulfilled.catch(() => undefined);
        if (saved) dispatch(venuesApi.util.updateQueryData('getVenue', { id }, () => saved.data));
      },
    },
  },
});

export type VenueChanges = Omit<Args<Endpoints['updateVenue']>, 'id'>;

/** Changes the menu on screen ahead of the server. What it dispatches to can be undone. */
export const editShownMenu = (id: string, edit: (sections: MenuSection[]) => void) =>
  venuesApi.util.updateQueryData('getMenu', { id }, (menu) => void edit(menu.items));

export const {
  useGetVenueQuery,
  useCreateVenueMutation,
  useUpdateVenueMutation,
  useLazyCountHeldPlacesQuery,
  useUploadPhotoMutation,
  useListStaffQuery,
  useInviteStaffMutation,
  useRemoveStaffMutation,
  useLeaveStaffMutation,
  useGetMenuQuery,
  useCreateMenuSectionMutation,
  useUpdateMenuSectionMutation,
  useDeleteMenuSectionMutation,
  useCreateMenuItemMutation,
  useUpdateMenuItemMutation,
  useDeleteMenuItemMutation,
} = venuesApi;
