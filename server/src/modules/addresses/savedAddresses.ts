import { type Endpoints, limits } from '@partiu/contract';
import type { UserContext } from '../../context';
import type { Db, Row } from '../../db/database';
import { pageOfList } from '../../db/paging';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { deleteOwn } from '../accounts/deleteOwn';
import { activateAddress } from '../accounts/profile';
import { geocode } from '../postcodes/geocode';

type Placement = Pick<Row<'addresses'>, 'lat' | 'lng' | 'precision'>;

const NOWHERE: Placement = { lat: null, lng: null, precision: null };
const FIELDS_THAT_MOVE_IT = ['cep', 'street', 'district', 'city', 'state'] as const;

function givenPlacement({ lat, lng, precision }: Partial<Placement>): Placement | undefined {
  if (lat === undefined && lng === undefined) return undefined;
  if (lat == null && lng == null) return NOWHERE;
  if (lat == null || lng == null) refuse('INVALID_INPUT', 'lat, lng: give both or neither');
  return { lat, lng, precision: precision ?? 'device' };
}

async function findPlacement(db: Db, address: Parameters<typeof geocode>[1]): Promise<Placement> {
  const [place, another] = await geocode(db, address);
  return place && !another
    ? { lat: place.lat, lng: place.lng, precision: place.precision }
    : NOWHERE;
}

const ownAddresses = ({ db, user }: UserContext) =>
  db.selectFrom('addresses').selectAll().where('userId', '=', user.id);

/** Changes the active address only if it is `from`. */
const swapActive = ({ db, user }: UserContext, from: string | null, to: string | null) =>
  db
    .updateTable('users')
    .set({ activeAddressId: to })
    .where('id', '=', user.id)
    .where('activeAddressId', 'is not distinct from', from)
    .execute();

export const listAddresses: Handler<Endpoints['listAddresses']> = async (ctx, paging) =>
  pageOfList(await ownAddresses(ctx).orderBy('id').execute(), paging);

export const createAddress: Handler<Endpoints['createAddress']> = async (
  ctx,
  { active, ...input },
) => {
  if ((await ownAddresses(ctx).execute()).length >= limits.addressesPerAccount)
    refuse('LIMIT_REACHED');
  const placement = givenPlacement(input) ?? (await findPlacement(ctx.db, input));
  const address = await ctx.db
    .insertInto('addresses')
    .values({ ...input, ...placement, userId: ctx.user.id })
    .returningAll()
    .executeTakeFirstOrThrow();

  if (active) await activateAddress(ctx, address.id);
  else if (active === undefined && address.precision && address.precision !== 'city')
    await swapActive(ctx, null, address.id);
  return address;
};

export const updateAddress: Handler<Endpoints['updateAddress']> = async (
  ctx,
  { id, active, lat, lng, precision, ...changes },
) => {
  const before = await ownAddresses(ctx).where('id', '=', id).executeTakeFirstOrThrow();
  const after = { ...before, ...changes };
  const moved = FIELDS_THAT_MOVE_IT.some((name) => after[name] !== before[name]);
  const placement =
    givenPlacement({ lat, lng, precision }) ?? (moved ? await findPlacement(ctx.db, after) : {});
  const address = await ctx.db
    .updateTable('addresses')
    .set({ ...after, ...placement })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (active) await activateAddress(ctx, id);
  else if (active === false || address.lat === null) await swapActive(ctx, id, null);
  return address;
};

export const deleteAddress = deleteOwn('addresses');
