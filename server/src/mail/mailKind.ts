import type { Context } from '../context';
import type { Letter } from './letter';

export interface MailKind<Payload> {
  task: string;
  /** Writes the letter when its turn comes, or nothing if its moment has passed. */
  write(ctx: Context, payload: Payload): Promise<Letter | undefined>;
  /** Queues one letter per payload, in the caller's transaction. Payloads hold ids, never a person's data. */
  queue(ctx: Context, payloads: Payload[]): Promise<void>;
}

export const defineMail = <Payload extends object>(
  task: string,
  write: MailKind<Payload>['write'],
  { urgent = false } = {},
): MailKind<Payload> => ({
  task,
  write,
  async queue(ctx, payloads) {
    if (payloads.length > 0) await ctx.queue.add(ctx.db, { task, payloads, urgent });
  },
});
