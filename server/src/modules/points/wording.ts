import type { Wording } from '../notifications/notify';

export const pointsTakenBack = (venueName: string): Wording => ({
  'pt-BR': {
    title: 'Pontos estornados',
    body: `Suspendemos ${venueName} e estornamos os pontos que vieram de lá. Os detalhes estão no seu extrato.`,
  },
  en: {
    title: 'Points taken back',
    body: `We suspended ${venueName} and took back the points that came from there. Your history has the details.`,
  },
});
