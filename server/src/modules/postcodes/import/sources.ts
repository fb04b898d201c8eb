import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline, Readable, type Writable } from 'node:stream';
import { createGunzip, type Gunzip } from 'node:zlib';
import { type Extract, extract } from 'tar-stream';
import { ImportError } from './errors';

type Bytes = AsyncIterable<Buffer>;

const LONGEST_LINE = 1_000_000;
const TAR_HEADER_BYTES = 512;

/** A failure on either side reaches whoever reads `target`. */
function through<T extends Gunzip | Extract>(bytes: Bytes, target: T): T {
  pipeline(Readable.from(bytes), target as Writable, () => {});
  return target;
}

/** Shows how the bytes begin without using them up. */
async function peek(source: Bytes) {
  const chunks = source[Symbol.asyncIterator]();
  let head = Buffer.alloc(0);
  while (head.length < TAR_HEADER_BYTES) {
    const next = await chunks.next();
    if (next.done) break;
    head = Buffer.concat([head, next.value]);
  }
  // It has no `return`, so a reader that stops early does not close the archive around it.
  const rest: Bytes = { [Symbol.asyncIterator]: () => ({ next: () => chunks.next() }) };
  async function* bytes() {
    yield head;
    yield* rest;
  }
  async function skipRest() {
    while (!(await chunks.next()).done);
  }
  return { head: head.toString('latin1', 0, TAR_HEADER_BYTES), bytes: bytes(), skipRest };
}

async function* lineBatches(bytes: Bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let unfinished = '';
  for await (const chunk of bytes) {
    const lines = (unfinished + decoder.decode(chunk, { stream: true })).split(/\r?\n|\r(?!$)/);
    unfinished = lines.pop() ?? '';
    if (unfinished.length > LONGEST_LINE)
      throw new ImportError('it is not a CSV file: it has no line breaks.');
    yield lines;
  }
  yield [unfinished + decoder.decode()];
}

export interface Table {
  /** Its name inside an archive. */
  member?: string;
  lines: AsyncIterable<string[]>;
}

async function* unpack(source: Bytes, member?: string): AsyncGenerator<Table> {
  const { head, bytes, skipRest } = await peek(source);
  if (head.startsWith('PK\x03\x04')) {
    throw new ImportError('it is a zip archive or a workbook. Unzip it, or save it as CSV.');
  } else if (head.startsWith('\x1f\x8b')) {
    yield* unpack(through(bytes, createGunzip({ chunkSize: 64 * 1024 })), member);
  } else if (head.startsWith('ustar', 257)) {
    for await (const entry of through(bytes, extract())) {
      const name = basename(entry.header.name);
      if (entry.header.type === 'file' && /^[^.].*\.csv(\.gz)?$/i.test(name))
        yield* unpack(entry as Bytes, name);
      else entry.resume();
    }
  } else {
    yield { member, lines: lineBatches(bytes) };
    if (member) await skipRest();
  }
}

/** Streams the tables of a CSV, gzip or tar file, told apart by content. */
export async function* tablesIn(path: string, onRead?: (bytes: number) => void) {
  const file = createReadStream(path);
  async function* counted() {
    for await (const chunk of file as Bytes) {
      onRead?.(chunk.length);
      yield chunk;
    }
  }
  try {
    yield* unpack(counted());
  } finally {
    file.destroy();
  }
}
