import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { refuse } from '../refusal';

/**
 * Refuses at once what would pass `max` requests under way, in all or for the given account: a queue
 * that long only ends in timeouts.
 */
export function createLoadLimit(max: number) {
  const underWay = new Map<string | undefined, number>();
  function count(accountId: string | undefined, change: number) {
    const total = (underWay.get(accountId) ?? 0) + change;
    if (total > 0) underWay.set(accountId, total);
    else underWay.delete(accountId);
  }

  return (reply: FastifyReply, accountId?: string): void => {
    if (underWay.get(accountId) === max) refuse(accountId ? 'RATE_LIMITED' : 'UNAVAILABLE');
    count(accountId, 1);
    finished(reply.raw, () => count(accountId, -1));
  };
}
