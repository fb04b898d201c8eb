import type { Category } from '@partiu/contract';
import type { Look, SceneName } from '../art';
import type { Fare } from '../art/setting';

const PHOTOS_PER_VENUE = 3;

const styles: Record<Category, Fare & { scenes: SceneName[] }> = {
  restaurant: {
    scenes: ['table', 'facade', 'terrace'],
    plates: ['moqueca', 'feijoada', 'salad', 'pasta', 'pudim'],
    servings: ['wine', 'caipirinha', 'juice'],
    signShows: 'plate',
  },
  bar: {
    scenes: ['counter', 'table', 'facade'],
    plates: ['coxinha', 'pastel', 'feijoada', 'fries', 'steak'],
    servings: ['chope', 'caipirinha', 'negroni'],
    signShows: 'serving',
  },
  pizza: {
    scenes: ['table', 'counter', 'facade'],
    plates: ['margherita', 'calabresa', 'pasta', 'salad', 'pudim'],
    servings: ['wine', 'chope', 'negroni'],
    signShows: 'plate',
    backBar: 'hearth',
  },
  japanese: {
    scenes: ['table', 'counter', 'facade'],
    plates: ['sushi', 'ramen', 'poke', 'gyoza'],
    servings: ['sake', 'caipirinha', 'chope'],
    signShows: 'plate',
    backBar: 'crockery',
    japanese: true,
  },
  burger: {
    scenes: ['counter', 'facade', 'terrace'],
    plates: ['fries', 'coxinha'],
    servings: ['burger', 'chope', 'stout'],
    signShows: 'serving',
  },
  club: {
    scenes: ['danceFloor', 'counter', 'terrace'],
    plates: ['fries', 'pastel'],
    servings: ['cocktail', 'negroni', 'caipirinha'],
    signShows: 'serving',
  },
  steakhouse: {
    scenes: ['table', 'counter', 'facade'],
    plates: ['steak', 'fries', 'salad', 'cheeseBread', 'feijoada'],
    servings: ['wine', 'caipirinha', 'chope'],
    signShows: 'plate',
    backBar: 'hearth',
  },
  cafe: {
    scenes: ['table', 'counter', 'facade'],
    plates: ['coffee', 'cheeseBread', 'acai', 'brigadeiro', 'pudim'],
    servings: ['espresso', 'cake', 'juice'],
    signShows: 'serving',
    backBar: 'crockery',
  },
};

export function lookOf(category: Category, palette: Look['palette'], cover: SceneName): Look {
  const { scenes, ...fare } = styles[category];
  return { palette, fare, scenes: [...new Set([cover, ...scenes])].slice(0, PHOTOS_PER_VENUE) };
}
