import type { Generated } from 'kysely';

export interface PostcodeTables {
  postcodes: {
    cep: number;
    municipality: number | null;
    authority: number;
    street: string;
    district: string;
    streetKey: string;
  };
  postcodePoints: {
    cep: number;
    municipality: number;
    lat: number;
    lng: number;
    authority: number;
    placeholder: Generated<boolean>;
    districtKey: string;
  };
  postcodeRanges: { cepFrom: number; cepTo: number; municipality: number };
  municipalities: {
    code: number;
    name: string;
    nameKey: string;
    state: string;
    lat: number;
    lng: number;
  };
}
