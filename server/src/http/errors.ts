import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorCode } from '@partiu/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { NoResultError } from 'kysely';
import { Refusal } from '../refusal';

// PostgreSQL's classes for lost connections, conflicts, exhausted resources, lock waits, timeouts,
// shutdowns and prepared statements that are void or lost; then the socket's own errors.
// pg reports some of these by message alone.
const PASSING_CODE =
  /^(08|40|53|55P03|57|25P03|0A000|26000|ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)/;
const PASSING_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** What the database's own `refuse` raises. */
const REFUSED_IN_SQL = 'PT001';

/** The one place where anything thrown becomes an answer. */
function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === REFUSED_IN_SQL) return new Refusal(error.message as ErrorCode);
  if (error instanceof NoResultError || error.validationContext === 'params')
    return new Refusal('NOT_FOUND');
  if (error.validation) {
    const problems = error.validation
      .slice(0, 5)
      .map(({ instancePath, message }) => `${instancePath.slice(1) || 'body'}: ${message}`);
    return new Refusal('INVALID_INPUT', { message: problems.join('; ') });
  }
  if (error.statusCode === 413) return new Refusal('TOO_LARGE');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('INVALID_INPUT', { message: error.message });
  const willPass = PASSING_CODE.test(error.code ?? '') || PASSING_MESSAGE.test(error.message);
  return new Refusal(willPass ? 'UNAVAILABLE' : 'INTERNAL');
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = toRefusal(error);
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error }, 'request failed');
  if (status === 503) reply.header('retry-after', 2);
  reply.code(status).send(body);
}

/** A request that Node could not read as HTTP has no reply to send through, but is refused in the same shape. */
export function refuseUnreadable({ code }: ConnectionError, socket: Socket): void {
  if (socket.writable && code?.startsWith('HPE_')) {
    const { status, body } = new Refusal(
      code === 'HPE_HEADER_OVERFLOW' ? 'TOO_LARGE' : 'INVALID_INPUT',
    );
    const json = JSON.stringify(body);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(json)}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${json}`);
  }
  socket.destroy();
}
