import { endpoints, type Precision } from '@partiu/contract';
import type { UseFormReturn } from 'react-hook-form';

/** The values that `PlaceFields` keeps in its form. */
export interface PlaceValues {
  cep?: string | null;
  street?: string;
  number?: string;
  district?: string;
  city?: string;
  state?: string;
  lat?: number | null;
  lng?: number | null;
  /** A position that comes without one counts as exact. */
  precision?: Precision | null;
}

/** What makes an address and its position complete, for a venue and for an event elsewhere. */
export const placeSchema = endpoints.createVenue.input.pick({
  street: true,
  number: true,
  district: true,
  city: true,
  state: true,
  lat: true,
  lng: true,
});

export type PlaceForm = UseFormReturn<PlaceValues>;

export const blankPlace = { cep: null, street: '', number: '', district: '', city: '', state: '' };
