type Place = Record<'street' | 'number' | 'district' | 'city' | 'state', string>;

/** "Rua Augusta, 500 · Consolação, São Paulo, SP", without the parts that are empty. */
export const addressLine = ({ street, number, district, city, state }: Place) =>
  [
    [street, number],
    [district, city, state],
  ]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean)
    .join(' · ');
