import type { Endpoint, ParsedArgs, Result } from '@partiu/contract';
import type { FastifyInstance } from 'fastify';
import type { Context, PublicContext, Services, StaffContext, UserContext } from './context';
import type { MailKind } from './mail/mailKind';
import type { Refusal } from './refusal';

interface ContextByAccess {
  anyone: PublicContext;
  signedIn: UserContext;
  holder: UserContext;
  staff: StaffContext;
  owner: StaffContext;
}

export type Handler<E extends Endpoint> = (
  ctx: ContextByAccess[E['access']],
  args: ParsedArgs<E> & (E extends { upload: true } ? { filePath: string } : unknown),
) => Promise<Result<E> | Refusal>;

/** Does one batch of what has come due, in a transaction, and says how many it did. Runs until none. */
export type Sweep = (ctx: Context) => Promise<number>;

interface Extras {
  mails?: MailKind<never>[];
  sweeps?: Record<string, Sweep>;
  /** Routes outside the JSON contract: pictures and web pages. */
  routes?: (http: FastifyInstance, services: Services) => void;
}

export type AnyHandler = (ctx: PublicContext, args: object) => Promise<unknown>;

export interface Module extends Extras {
  handlers: Record<string, AnyHandler>;
}

/** Pairs an area's endpoints with their handlers. A missing one does not compile. */
export const defineModule = <Area extends Record<string, Endpoint>>(
  handlers: { [Name in keyof Area]: Handler<Area[Name]> },
  extras: Extras = {},
): Module => ({ handlers: handlers as Record<string, unknown> as Module['handlers'], ...extras });
