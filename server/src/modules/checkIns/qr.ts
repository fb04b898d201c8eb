import { createHmac, timingSafeEqual } from 'node:crypto';
import { QR_BUCKET_MS, type QrPayload } from '@partiu/contract';

const CODES_AHEAD = 30;

/** Half of SHA-256 is beyond guessing, and keeps the QR coarse enough for a cheap camera in the dark. */
const HMAC_BYTES = 16;

const bucketAt = (instant: Date) => Math.floor(instant.getTime() / QR_BUCKET_MS);

const sign = (secret: string, id: string, bucket: number) =>
  createHmac('sha256', secret).update(`${id}:${bucket}`).digest().subarray(0, HMAC_BYTES);

export const isSignedWith = (secret: string, { id, bucket, hmac }: QrPayload) =>
  timingSafeEqual(sign(secret, id, bucket), Buffer.from(hmac, 'hex'));

export const isCurrent = ({ bucket }: QrPayload, now: Date) =>
  Math.abs(bucket - bucketAt(now)) <= 1;

export const upcomingCodes = (secret: string, id: string, now: Date) =>
  Array.from({ length: CODES_AHEAD }, (_, ahead) => {
    const bucket = bucketAt(now) + ahead;
    return {
      payload: `ci:${id}:${bucket}:${sign(secret, id, bucket).toString('hex')}`,
      validFrom: new Date(bucket * QR_BUCKET_MS),
    };
  });
