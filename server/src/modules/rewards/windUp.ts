import type { Context } from '../../context';
import { refundCodes, unusedCodes, voidCodes } from './refunds';

/** Before an account is deleted: what its codes held goes back into stock. */
export async function returnUnusedCodes(ctx: Context, userId: string): Promise<void> {
  await voidCodes(ctx, await unusedCodes(ctx).where('userId', '=', userId).execute());
}

/** When a venue can no longer honour its codes, their holders get the points back. */
export async function refundVenueCodes(ctx: Context, venueId: string): Promise<number> {
  return refundCodes(
    ctx,
    await unusedCodes(ctx).where('venueId', '=', venueId).execute(),
    'withdrawn',
  );
}
