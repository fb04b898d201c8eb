import type { Category } from '@partiu/contract';

/** Each reward's title and cost. */
export const rewardsByCategory: Record<Category, Record<string, number>> = {
  bar: { 'Chope gelado': 50, 'Caipirinha da casa': 90, 'Porção de pastel': 180 },
  pizza: { 'Borda recheada': 40, 'Brotinho doce': 110, 'Pizza grande de muçarela': 350 },
  restaurant: { 'Cafezinho com brigadeiro': 30, 'Sobremesa do dia': 100, 'Taça de vinho': 160 },
  japanese: { Missoshiru: 40, 'Porção de guioza': 120, 'Temaki de salmão': 200 },
  burger: { 'Bacon extra': 30, 'Batata frita': 80, 'Milk-shake': 140 },
  club: { 'Fura-fila': 70, 'Drinque de boas-vindas': 150, 'Entrada grátis': 300 },
  steakhouse: { 'Pão de alho': 40, 'Pudim de leite': 90, 'Rodízio pela metade': 500 },
  cafe: { Espresso: 30, 'Pão de queijo': 40, 'Fatia de bolo': 80 },
};

export const operatorChallenges = [
  { title: 'Explorador da cidade', kind: 'distinct_venues', target: 5, rewardPoints: 100 },
  { title: 'Primeiros rolês', kind: 'checkins', target: 3, rewardPoints: 120 },
  { title: 'Inimigo do fim', kind: 'events', target: 3, rewardPoints: 150 },
] as const;

export const venueChallenges = [
  { title: 'Freguês da casa', kind: 'checkins', target: 3, rewardPoints: 60 },
  { title: 'Giro pelo bairro', kind: 'distinct_venues', target: 6, rewardPoints: 80 },
  { title: 'Não perde uma festa', kind: 'events', target: 2, rewardPoints: 70 },
] as const;

export const challengeTitles = [
  'Roteiro da fome',
  'Até o sol raiar',
  'Cadeira cativa',
  'Circuito do sabor',
  'Presença confirmada',
  'De casa',
  'Bate-perna',
  'Fã de carteirinha',
  'Bom filho à casa torna',
  'Volta na quadra',
];
