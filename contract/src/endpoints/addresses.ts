import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import * as field from '../fields';
import { limits } from '../limits';

/** How a position was found, from best to worst. `device` is "I'm here now" or pasted. */
export const precision = z.enum(['device', 'cep', 'street', 'district', 'prefix', 'city']);
export type Precision = z.input<typeof precision>;

/** Whether a position is of an area rather than of a street, so that distances from it show a "~". */
export const isApproximate = (found: Precision | null | undefined) =>
  found === 'district' || found === 'prefix' || found === 'city';

const city = z.object({ city: z.string(), state: z.string() });
const located = city.extend({ lat: z.number(), lng: z.number(), precision });

export const address = z.object({
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  cep: z.string().nullable(),
  street: z.string(),
  number: z.string(),
  district: z.string(),
  city: z.string(),
  state: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  precision: precision.nullable(),
});
export type Address = z.input<typeof address>;

export const addressInput = z.object({
  label: field.line(),
  cep: field.cep.nullish(),
  street: field.line(limits.addressLine),
  number: field.text(limits.name).optional(),
  district: field.text(limits.name).optional(),
  city: field.line(),
  state: field.state,
  /** Left out, the server finds the position. `null` saves the address without one. */
  lat: field.latitude.nullish(),
  lng: field.longitude.nullish(),
  precision: precision.nullish(),
  /** Left out, a new address becomes active if none is and it is known better than to the city. */
  active: z.boolean().optional(),
});

export const addressEndpoints = defineEndpoints({
  lookUpCep: {
    method: 'POST',
    path: '/addresses/lookup',
    access: 'anyone',
    summary: 'Fill in an address from its CEP',
    input: z.object({ cep: field.cep }),
    output: located.extend({
      cep: z.string(),
      street: z.string(),
      district: z.string(),
    }),
  },
  geocode: {
    method: 'POST',
    path: '/geocode',
    access: 'anyone',
    summary: 'Find the position of a street in a city',
    input: z.object({
      street: field.text(limits.addressLine).default(''),
      city: field.line(),
      state: field.state.optional(),
      district: field.text(limits.name).optional(),
      cep: field.cep.optional(),
    }),
    output: located,
  },
  suggestCities: {
    method: 'GET',
    path: '/cities',
    access: 'anyone',
    summary: 'Suggest municipalities for a half-typed name',
    input: z.object({
      q: field.text(limits.search),
      state: field.state.optional(),
      cep: field.cep.optional(),
    }),
    output: field.pageOf(city),
  },
  listAddresses: {
    method: 'GET',
    path: '/addresses',
    access: 'signedIn',
    summary: 'List my addresses',
    input: field.paging,
    output: field.pageOf(address),
  },
  createAddress: {
    method: 'POST',
    path: '/addresses',
    access: 'signedIn',
    creates: true,
    summary: 'Save an address',
    input: addressInput,
    output: address,
    errors: ['ADDRESS_WITHOUT_POSITION', 'LIMIT_REACHED'],
  },
  updateAddress: {
    method: 'PATCH',
    path: '/addresses/:id',
    access: 'holder',
    summary: 'Edit an address, or make it the active one',
    input: addressInput.partial(),
    output: address,
    errors: ['ADDRESS_WITHOUT_POSITION'],
  },
  deleteAddress: {
    method: 'DELETE',
    path: '/addresses/:id',
    access: 'holder',
    summary: 'Delete an address',
  },
});
