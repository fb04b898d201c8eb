import type { eventPoster } from '../art';

/** A weekly night. The names and words are model-written. */
export interface Party {
  /** The venue's place in the list of sample venues. */
  venue: number;
  /** Days from today to its first night. */
  inDays: number;
  time: string;
  name: string;
  description: string;
  art: Parameters<typeof eventPoster>[0];
  lineup: string[];
  reais: Record<string, number>;
  capacity?: number;
  /** Names on the first night's list. */
  names: number;
  withGuest?: boolean;
  place?: { address: string; lat: number; lng: number };
}

export const parties: Party[] = [
  {
    venue: 0,
    inDays: 0,
    time: '23:00',
    name: 'Samba do Seu Nilo',
    description:
      'Roda de samba no meio do salão, com partido-alto, chope gelado e caldinho por conta da casa na saideira.',
    art: 'samba',
    lineup: ['Grupo Prato e Faca', 'Dona Iraci do Cavaco', 'DJ Tamborim'],
    reais: { 'Com nome na lista': 15, 'Na porta': 30 },
    capacity: 80,
    names: 34,
    withGuest: true,
  },
  {
    venue: 4,
    inDays: 0,
    time: '20:00',
    name: 'Jazz na Garoa',
    description:
      'Standards e bossa nova no terraço, com a cidade acesa lá embaixo. São poucos lugares.',
    art: 'jazz',
    lineup: ['Lia Vergueiro Quarteto', 'Trio Sereno'],
    reais: { 'Couvert artístico': 45 },
    capacity: 24,
    names: 24,
  },
  {
    venue: 5,
    inDays: 0,
    time: '00:30',
    name: 'Subsolo: Techno até Clarear',
    description: 'Pista escura, som alto e nenhuma pressa. Só para maiores de 18, com documento.',
    art: 'techno',
    lineup: ['Marina Volt', 'Caju b2b Neblina', 'Ruído Branco (live)'],
    reais: { 'Com nome na lista': 40, 'Na porta': 70, Camarote: 160 },
    capacity: 300,
    names: 38,
  },
  {
    venue: 12,
    inDays: 1,
    time: '20:30',
    name: 'Karaokê da Vitrola',
    description: 'Você escolhe a música e a banda acompanha. Desafinar é permitido.',
    art: 'karaoke',
    lineup: ['Banda Segunda Voz'],
    reais: { 'Com nome na lista': 0, 'Na porta': 20 },
    capacity: 30,
    names: 23,
  },
  {
    venue: 13,
    inDays: 1,
    time: '23:30',
    name: 'Baile da Faísca',
    description: 'Do funk das antigas ao mandelão, em duas pistas.',
    art: 'funk',
    lineup: ['DJ Pimentinha', 'MC Relâmpago Azul', 'Bonde do Glitter'],
    reais: { 'Com nome na lista': 25, 'Na porta': 50 },
    names: 36,
  },
  {
    venue: 1,
    inDays: 2,
    time: '19:30',
    name: 'Pizza e Vinho com a Nonna',
    description: 'Cinco fatias, cinco taças e a história de cada receita.',
    art: 'tasting',
    lineup: ['Chef Zilda Bellotto', 'Sommelière Clara Monti'],
    reais: { Degustação: 129.9, 'Sem álcool': 89.9 },
    capacity: 20,
    names: 12,
  },
  {
    venue: 0,
    inDays: 3,
    time: '18:00',
    name: 'Forró do Nilo no Quintal',
    description:
      'O boteco muda de endereço por uma noite. Tem aula para iniciantes na primeira hora.',
    art: 'forro',
    lineup: ['Trio Chinelo de Couro', 'Rosinha da Sanfona'],
    reais: { Entrada: 0 },
    names: 17,
    withGuest: true,
    place: {
      address: 'Rua Treze de Maio, 830 · Bela Vista, São Paulo, SP',
      lat: -23.5593,
      lng: -46.6462,
    },
  },
  {
    venue: 19,
    inDays: 4,
    time: '22:00',
    name: 'Alta Voltagem: Noite do Rock Nacional',
    description: 'Três bandas da cena independente e discotecagem até o metrô abrir.',
    art: 'rock',
    lineup: ['Os Fusíveis', 'Marginal Elétrica', 'Cinza Concreto'],
    reais: { 'Primeiro lote': 35, 'Na porta': 55 },
    capacity: 400,
    names: 21,
  },
  {
    venue: 17,
    inDays: 5,
    time: '19:00',
    name: 'Pagode da Cuíca',
    description: 'Pagode dos anos 90 para cantar junto, de copo na mão.',
    art: 'samba',
    lineup: ['Grupo Sem Compromisso Nenhum'],
    reais: { 'Couvert artístico': 18 },
    names: 14,
  },
  {
    venue: 6,
    inDays: 6,
    time: '20:00',
    name: 'Cachaças e Tira-Gostos',
    description: 'Seis rótulos de alambique, cada um com seu petisco.',
    art: 'tasting',
    lineup: [],
    reais: { Degustação: 95 },
    capacity: 16,
    names: 6,
  },
  {
    venue: 29,
    inDays: 0,
    time: '23:00',
    name: 'Baile de Gafieira',
    description: 'Orquestra ao vivo e salão encerado. Venha com ou sem par.',
    art: 'jazz',
    lineup: ['Orquestra Lua Cheia', 'Celeste do Estácio'],
    reais: { 'Com nome na lista': 30, 'Na porta': 45 },
    capacity: 200,
    names: 27,
  },
  {
    venue: 28,
    inDays: 1,
    time: '19:00',
    name: 'Samba dos Arcos',
    description: 'A roda começa na calçada e acaba quando o surdo cansar.',
    art: 'samba',
    lineup: ['Roda Arco Torto'],
    reais: { Entrada: 0 },
    names: 19,
  },
  {
    venue: 37,
    inDays: 2,
    time: '23:30',
    name: 'Baile do Trapiche',
    description: 'Funk a 150 batidas por minuto, de frente para a baía.',
    art: 'funk',
    lineup: ['DJ Maresia', 'Equipe Paredão do Cais'],
    reais: { 'Com nome na lista': 30, 'Na porta': 60 },
    capacity: 500,
    names: 31,
  },
  {
    venue: 36,
    inDays: 4,
    time: '17:30',
    name: 'Forró do Pôr do Sol',
    description: 'Xote e baião na mureta, enquanto o sol desce.',
    art: 'forro',
    lineup: ['Trio Maré Mansa'],
    reais: { 'Couvert artístico': 12 },
    names: 9,
  },
];
