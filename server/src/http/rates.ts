import { DAY_MS, MINUTE_MS, type EndpointName } from '@partiu/contract';

export interface Rate {
  calls: number;
  perMs: number;
}

/** Every signed-in call counts against its account. */
export const accountRate: Rate = { calls: 3000, perMs: MINUTE_MS };

/** Any other counts against its address, which a whole club or a carrier's customers may share. */
export const addressRate: Rate = { calls: 30_000, perMs: MINUTE_MS };

/** On top of those, for calls that send mail, take room or make work for the operator. */
export const endpointRates: Partial<Record<EndpointName, Rate>> = {
  requestSignInCode: { calls: 1000, perMs: 10 * MINUTE_MS },
  signIn: { calls: 2000, perMs: 10 * MINUTE_MS },
  uploadPhoto: { calls: 300, perMs: DAY_MS },
  createVenue: { calls: 300, perMs: DAY_MS },
  inviteStaff: { calls: 100, perMs: DAY_MS },
  createReport: { calls: 50, perMs: DAY_MS },
  exportMe: { calls: 30, perMs: DAY_MS },
};
