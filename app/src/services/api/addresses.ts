import { endpoints } from '@partiu/contract';
import { api, read, write } from '.';

const refreshes = ['addresses', 'me'] as const;

export const {
  useLazyLookUpCepQuery,
  useLazyGeocodeQuery,
  useSuggestCitiesQuery,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    lookUpCep: read(build, endpoints.lookUpCep),
    geocode: read(build, endpoints.geocode),
    suggestCities: read(build, endpoints.suggestCities, { latestOnly: true }),
    listAddresses: read(build, endpoints.listAddresses, { tags: ['addresses'], keepOffline: true }),
    createAddress: write(build, endpoints.createAddress, { refreshes }),
    updateAddress: write(build, endpoints.updateAddress, { refreshes }),
    deleteAddress: write(build, endpoints.deleteAddress, { refreshes }),
  }),
});
