import type { discover as portuguese } from '../pt-BR/discover';

export const discover: typeof portuguese = {
  categories: {
    restaurant: 'Restaurant',
    bar: 'Bar',
    pizza: 'Pizza',
    japanese: 'Japanese',
    burger: 'Burger',
    club: 'Club',
    steakhouse: 'Steakhouse',
    cafe: 'Café',
  },
  crowd: {
    title: 'Crowd',
    low: 'Low',
    normal: 'Normal',
    high: 'High',
    spoken: 'Crowd: {{level}}',
    updated: 'updated {{minutes}} min ago',
    stale: 'no recent update',
  },
  route: {
    action: 'Route',
    title: 'Get there with',
    failed: "Couldn't open that. Check that the app is installed.",
  },
  share: {
    action: 'Share',
    message: 'How about {{name}}? {{url}}',
    failed: "Couldn't share from this device.",
  },
};
