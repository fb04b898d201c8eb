import { maskCep, parseCoordinates } from '@partiu/contract';
import { expect, test } from 'vitest';

test.each([
  '-23.5614, -46.6559',
  '-23.5614,-46.6559',
  ' (-23,5614, -46,6559)\n',
  '-23,5614; -46,6559',
  '−23.5614 −46.6559',
  'Lat: -23.5614 Long: -46.6559',
  '-46.6559, -23.5614',
  `23°33'41.0"S 46°39'21.2"W`,
  '23°33′41″ S, 46°39′21,2″ O',
  '23,56140° S, 46,65590° O',
  'geo:-23.5614,-46.6559',
  'https://www.google.com/maps/@-23.5614,-46.6559,17z',
  'https://www.google.com/maps/place/Bar/@-23.5,-46.6,15z/data=!4m6!8m2!3d-23.5614!4d-46.6559',
  'https://maps.google.com/?q=-23.5614,-46.6559',
  'https://waze.com/ul?ll=-23.5614%2C-46.6559&navigate=yes',
])('%j is a position', (pasted) => {
  expect(parseCoordinates(pasted)).toEqual({
    lat: expect.closeTo(-23.5614, 4),
    lng: expect.closeTo(-46.6559, 4),
  });
});

test('north of the equator is still Brazil', () => {
  expect(parseCoordinates('2.8235, -60.6758')).toEqual({ lat: 2.8235, lng: -60.6758 });
});

test.each([
  '',
  '-23.5614',
  '23.5614, 46.6559',
  '-23, -46',
  '48.85, 2.35',
  'Rua Augusta, 500',
  'https://maps.app.goo.gl/a1B2',
])('%j is not', (pasted) => {
  expect(parseCoordinates(pasted)).toBeUndefined();
});

test('a CEP gets its hyphen only once a digit follows it, so that it can be deleted', () => {
  expect(['0131', '01310-', '013101', '01.310-100', '013101009'].map(maskCep)).toEqual([
    '0131',
    '01310',
    '01310-1',
    '01310-100',
    '01310-100',
  ]);
});
