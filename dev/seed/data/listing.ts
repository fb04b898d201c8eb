import type { Category, Crowd } from '@partiu/contract';
import type { Look, SceneName } from '../art';
import type { schedules } from './schedules';

/** A fictional venue on a real street. The data is model-written, so positions are approximate. */
export interface Listing {
  name: string;
  category: Category;
  description: string;
  address: [street: string, number: string, district: string, cep: string];
  place: [city: string, state: string, lat: number, lng: number];
  service: {
    schedule: keyof typeof schedules;
    slotCapacity: number;
    maxParty: number;
    crowd: Crowd;
  };
  art: [palette: Look['palette'], cover: SceneName];
}
