import type { ErrorCode, RefusalBody } from '@partiu/contract';
import { AxiosError, isAxiosError } from 'axios';

/** Why a call failed: the server's refusal, or the reason that no usable answer came. */
export interface Failure extends Omit<RefusalBody, 'code' | 'message'> {
  code: ErrorCode | 'OFFLINE' | 'TIMEOUT' | 'UNKNOWN';
  status?: number;
}

/** What a proxy answers for a server that is down. */
const gatewayStatuses = [502, 503, 504];

export function toFailure(error: unknown): Failure {
  if (!isAxiosError<Partial<Failure> | undefined>(error)) return { code: 'UNKNOWN' };
  if (error.code === AxiosError.ETIMEDOUT) return { code: 'TIMEOUT' };
  if (!error.response || gatewayStatuses.includes(error.response.status))
    return { code: 'OFFLINE' };
  const { status, data } = error.response;
  return data?.code ? { ...data, code: data.code, status } : { code: 'UNKNOWN', status };
}

/** Reads whatever a query's `error` holds or an `unwrap()` throws. */
export const asFailure = (error: unknown): Failure => ({
  code: 'UNKNOWN',
  ...(error as Partial<Failure> | undefined),
});
