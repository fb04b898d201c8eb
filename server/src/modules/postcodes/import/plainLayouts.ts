import { distanceKm } from '@partiu/contract';
import { bundledMunicipalities } from '../bundled/municipalities';
import { placeKey, streetKey, withoutDoorNumber } from '../names';
import {
  reasons,
  stateOfMunicipality,
  toCep,
  toInteger,
  toMunicipality,
  toName,
  toPosition,
} from './cells';
import { AUTHORITY, type Layout } from './layout';
import type { Staging } from './staging';

/** The public list puts a few towns on a namesake hundreds of kilometres away. */
const FURTHEST_SEAT_MOVE_KM = 100;

export const rangesLayout = (staging: Staging): Layout => ({
  name: 'CEP ranges',
  columns: ['cep_from', 'cep_to', 'ibge'],
  take(cells) {
    const [from, to, municipality] = [toCep(cells[0]), toCep(cells[1]), toMunicipality(cells[2])];
    if (!from || !to) return reasons.cep;
    if (to < from) return reasons.range;
    if (!municipality) return reasons.municipality;
    staging.add('ranges', [from, to, municipality]);
  },
});

export const pointsLayout = (staging: Staging): Layout => ({
  name: 'CEPs with coordinates',
  columns: ['cep', 'ibge', 'lat', 'lng', 'street', 'district'],
  take(cells) {
    const [cep, municipality] = [toCep(cells[0]), toMunicipality(cells[1])];
    const position = toPosition(cells[2], cells[3]);
    if (!cep) return reasons.cep;
    if (!municipality) return reasons.municipality;
    if (typeof position === 'string') return position;
    const [street, district] = [withoutDoorNumber(toName(cells[4])), toName(cells[5])];
    staging.add('postcodes', [
      cep,
      municipality,
      AUTHORITY.pointsNames,
      street,
      district,
      streetKey(street),
    ]);
    staging.add('points', [
      cep,
      municipality,
      position.lat,
      position.lng,
      AUTHORITY.pointsPosition,
      placeKey(district),
    ]);
  },
});

export const municipalitiesLayout = (staging: Staging): Layout => ({
  name: 'municipalities',
  columns: ['codigo_ibge', 'nome', 'latitude', 'longitude'],
  take(cells) {
    const [code = 0, name] = [toInteger(cells[0]), toName(cells[1])];
    const state = stateOfMunicipality(code);
    const position = toPosition(cells[2], cells[3]);
    if (!state) return reasons.municipality;
    if (!name) return reasons.name;
    if (typeof position === 'string') return position;
    const known = bundledMunicipalities().withCode(code);
    if (known && distanceKm(known, position) > FURTHEST_SEAT_MOVE_KM) return reasons.farSeat;
    staging.add('municipalities', [code, name, placeKey(name), state, position.lat, position.lng]);
  },
});
