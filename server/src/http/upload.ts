import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { limits } from '@partiu/contract';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { refuse } from '../refusal';

/** For all uploads together: about as fast as photos are converted. */
const BYTES_PER_MS = 10_000;
const inTurn = pLimit(1);

/** A proxy hands over a whole photo at once, and reading it at that speed holds up other requests. */
async function* paced(chunks: AsyncIterable<Buffer>) {
  for await (const chunk of chunks) {
    yield chunk;
    await inTurn(() => setTimeout(chunk.length / BYTES_PER_MS));
  }
}

async function save(request: FastifyRequest, path: string): Promise<void> {
  let isSaved = false;
  try {
    // A second file, or one that was cut short, ends the loop with an error.
    for await (const { file } of request.files()) {
      await writeFile(path, paced(file), { flag: 'wx', mode: 0o600 });
      isSaved = true;
    }
    if (isSaved) return;
  } catch (error) {
    const { statusCode, syscall } = error as { statusCode?: number; syscall?: string };
    // A full disk is not the sender's fault.
    if (syscall) throw error;
    if (statusCode === 413) refuse('TOO_LARGE');
  }
  refuse('INVALID_INPUT', 'Send the picture as the multipart field "file".');
}

/** Uploads wait their turn on disk, not in memory. The path lasts until `use` is done. */
export async function withUpload<T>(
  request: FastifyRequest,
  use: (upload: { filePath: string }) => Promise<T>,
): Promise<T> {
  const announcedBytes = Number(request.headers['content-length']);
  if (announcedBytes > limits.photoBytes + limits.bodyBytes) refuse('TOO_LARGE');

  const path = join(tmpdir(), `partiu-upload-${randomUUID()}`);
  try {
    await save(request, path);
    return await use({ filePath: path });
  } finally {
    await rm(path, { force: true });
  }
}
