import type { Wording } from '../notifications/notify';

interface Code {
  title: string;
  venueName: string;
  costPoints: number;
}

const pointsAreBack = (points: number) => ({
  'pt-BR':
    points === 1 ? 'Devolvemos 1 ponto ao seu saldo.' : `Devolvemos ${points} pontos ao seu saldo.`,
  en:
    points === 1
      ? '1 point is back in your balance.'
      : `${points} points are back in your balance.`,
});

/** By the reason for the refund, which is also the notification's topic. */
export const refundWording = {
  expired: ({ title, venueName, costPoints }) => ({
    'pt-BR': {
      title: 'Seu código venceu',
      body: `O prazo de “${title}” (${venueName}) acabou. ${pointsAreBack(costPoints)['pt-BR']}`,
    },
    en: {
      title: 'Your code expired',
      body: `Time ran out for “${title}” at ${venueName}. ${pointsAreBack(costPoints).en}`,
    },
  }),
  withdrawn: ({ title, venueName, costPoints }) => ({
    'pt-BR': {
      title: 'Seu código foi cancelado',
      body: `${venueName} saiu do Partiu, e “${title}” não vale mais. ${pointsAreBack(costPoints)['pt-BR']}`,
    },
    en: {
      title: 'Your code was cancelled',
      body: `${venueName} has left Partiu, so “${title}” is no longer valid. ${pointsAreBack(costPoints).en}`,
    },
  }),
  revoked: ({ title, venueName }) => ({
    'pt-BR': {
      title: 'Seu código foi cancelado',
      body: `O resgate de “${title}” (${venueName}) usou pontos de um lugar que foi suspenso.`,
    },
    en: {
      title: 'Your code was cancelled',
      body: `“${title}” at ${venueName} was paid with points from a venue that has been suspended.`,
    },
  }),
} satisfies Record<string, (code: Code) => Wording>;
