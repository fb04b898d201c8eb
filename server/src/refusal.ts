import { refusals, type ErrorCode, type RefusalBody } from '@partiu/contract';

/** A rule saying no. Thrown, it undoes the request's writes; returned by a handler, it keeps them. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: ErrorCode, details: Partial<Omit<RefusalBody, 'code'>> = {}) {
    const [status, message] = refusals[code];
    super(details.message ?? message);
    this.status = status;
    this.body = { ...details, code, message: this.message };
  }
}

export function refuse(code: ErrorCode, message?: string): never {
  throw new Refusal(code, { message });
}
