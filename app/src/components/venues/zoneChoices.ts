/** Brazil's four clocks, each with the IANA zones that keep it. */
const clocks = [
  {
    name: 'brasilia',
    offset: 'UTC−3',
    cities: [
      'Sao_Paulo',
      'Araguaina',
      'Bahia',
      'Belem',
      'Fortaleza',
      'Maceio',
      'Recife',
      'Santarem',
    ],
  },
  {
    name: 'amazon',
    offset: 'UTC−4',
    cities: ['Manaus', 'Boa_Vista', 'Campo_Grande', 'Cuiaba', 'Porto_Velho'],
  },
  { name: 'acre', offset: 'UTC−5', cities: ['Rio_Branco', 'Eirunepe'] },
  { name: 'noronha', offset: 'UTC−2', cities: ['Noronha'] },
] as const;

/** One zone for each clock. The venue's present zone stands for the clock that it keeps. */
export const zoneChoices = (present: string) =>
  clocks.map(({ cities, ...clock }) => ({
    ...clock,
    id: cities.some((city) => `America/${city}` === present) ? present : `America/${cities[0]}`,
  }));
