import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { refuse } from '../refusal';

/** Refuses at once what would pass `max` requests under way: a queue that long only ends in timeouts. */
export function createLoadLimit(max: number): (reply: FastifyReply) => void {
  let underWay = 0;
  return (reply) => {
    if (underWay >= max) refuse('UNAVAILABLE');
    underWay++;
    finished(reply.raw, () => underWay--);
  };
}
