import type { ui as portuguese } from '../pt-BR/ui';

export const ui: typeof portuguese = {
  back: 'Back',
  close: 'Close',
  clearSearch: 'Clear search',
  loading: 'Loading',
  increase: 'Increase: {{label}}',
  decrease: 'Decrease: {{label}}',
  rating: '{{value}} out of 5 stars',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
};
