import { aroundPaulista } from './aroundPaulista';
import { greaterSaoPaulo } from './greaterSaoPaulo';
import type { Listing } from './listing';
import { lookOf } from './looks';
import { rio } from './rio';
import { schedules } from './schedules';

function toVenue({ address, place, service, art, ...profile }: Listing) {
  const [street, number, district, cep] = address;
  const [city, state, lat, lng] = place;
  const { schedule, ...seating } = service;
  return {
    ...profile,
    street,
    number,
    district,
    cep,
    city,
    state,
    lat,
    lng,
    ...seating,
    ...schedules[schedule],
    look: lookOf(profile.category, ...art),
  };
}

export type SampleVenue = ReturnType<typeof toVenue>;

/** The first two are the nearest to Avenida Paulista, 1000. */
export const sampleVenues = [...aroundPaulista, ...greaterSaoPaulo, ...rio].map(toVenue);
