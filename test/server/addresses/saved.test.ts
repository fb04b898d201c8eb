import { limits } from '@partiu/contract';
import { expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { useServer } from '../../support/useServer';

const server = useServer();
const home = {
  label: 'Home',
  cep: '01310-100',
  street: 'Avenida Paulista',
  number: '1000',
  city: 'São Paulo',
  state: 'SP',
};
const nowhere = { label: 'Sítio', street: 'Estrada Velha', city: 'Cidade Inventada', state: 'MG' };
const activeOf = async (person) => (await person.getMe()).activeAddressId;

test('the first address is placed and becomes active; a later one only when asked', async () => {
  const ana = await aPerson(server);
  const first = await ana.createAddress(home);
  expect(first).toMatchObject({ cep: '01310100', lat: -23.565, precision: 'street' });
  const second = await ana.createAddress({ ...home, lat: -23.6, lng: -46.7 });
  expect(second.precision).toBe('device');
  expect(await activeOf(ana)).toBe(first.id);
  await ana.updateAddress({ id: second.id, active: true });
  expect(await activeOf(ana)).toBe(second.id);
  expect((await ana.listAddresses()).items).toEqual([first, second]);
});

test('one known only to its city waits to be accepted', async () => {
  const ana = await aPerson(server);
  const { id, precision } = await ana.createAddress({ ...nowhere, city: 'Tiradentes' });
  expect([precision, await activeOf(ana)]).toEqual(['city', null]);
  await ana.updateAddress({ id, active: true });
  expect(await activeOf(ana)).toBe(id);
});

test('one without coordinates saves, but cannot be active', async () => {
  const ana = await aPerson(server);
  const { id, lat } = await ana.createAddress(nowhere);
  expect(lat).toBeNull();
  expect(await outcome(ana.updateAddress({ id, active: true }))).toBe('ADDRESS_WITHOUT_POSITION');
  expect(await outcome(ana.updateMe({ activeAddressId: id }))).toBe('ADDRESS_WITHOUT_POSITION');
  expect(await activeOf(ana)).toBeNull();
});

test('an edit keeps the position unless it moves the address', async () => {
  const ana = await aPerson(server);
  const saved = await ana.createAddress({ ...home, lat: -23.5, lng: -46.6 });
  const { id } = saved;
  expect(await ana.updateAddress({ id })).toEqual(saved);
  expect(await ana.updateAddress({ id, ...home, label: 'Casa' })).toEqual({
    ...saved,
    label: 'Casa',
  });
  expect(
    (
      await ana.updateAddress({
        id,
        street: 'R. Dias Ferreira',
        city: 'Rio de Janeiro',
        state: 'RJ',
      })
    ).lng,
  ).toBeCloseTo(-43.23, 1);
  expect(await ana.updateAddress({ id, ...nowhere })).toMatchObject({ lat: null, precision: null });
  expect(await activeOf(ana)).toBeNull();
});

test('half a position is refused', async () => {
  const ana = await aPerson(server);
  expect(await outcome(ana.createAddress({ ...home, lat: -23.5 }))).toBe('INVALID_INPUT');
});

test('only its owner sees, edits or deletes an address', async () => {
  const [ana, bia] = [await aPerson(server), await aPerson(server)];
  const { id } = await ana.createAddress(home);
  expect((await bia.listAddresses()).items).toEqual([]);
  expect(await tally([bia.updateAddress({ id, label: 'x' }), bia.deleteAddress({ id })])).toEqual({
    NOT_FOUND: 2,
  });
  await ana.deleteAddress({ id });
  expect([(await ana.listAddresses()).items, await activeOf(ana)]).toEqual([[], null]);
});

test('the limit holds when many are saved at once', async () => {
  const ana = await aPerson(server);
  const calls = Array.from({ length: limits.addressesPerAccount + 2 }, () =>
    ana.createAddress(home),
  );
  expect(await tally(calls)).toEqual({ ok: limits.addressesPerAccount, LIMIT_REACHED: 2 });
});
