import { limits } from '../limits';
import { MINUTE_MS } from './calendar';

export const CHECK_IN_POINTS = 10;
export const CODE_LIFETIME_DAYS = 7;

/** How long one QR is shown before the next takes its place. */
export const QR_BUCKET_MS = MINUTE_MS;

export interface QrPayload {
  /** A venue's or an event's. */
  id: string;
  bucket: number;
  hmac: string;
}

const QR_PAYLOAD =
  /^ci:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):([1-9]\d{0,9}):([0-9a-f]{32})$/;

/** Reads `ci:<venueId|eventId>:<timeBucket>:<hmac>`. Only the server can tell whether it is genuine. */
export function parseQrPayload(text: string): QrPayload | undefined {
  const [, id, bucket, hmac] = QR_PAYLOAD.exec(text) ?? [];
  return id && hmac ? { id, bucket: Number(bucket), hmac } : undefined;
}

/** The most that a venue's challenge may pay, since its points are spent at other venues too. */
export const maxChallengePoints = (target: number) =>
  Math.min(target * limits.challengePointsPerCheckIn, limits.challengePoints);

/** A code is expired from the moment that it is overdue, whatever was last stored or fetched. */
export const redemptionStatusAt = <Status extends string>(
  { status, expiresAt }: { status: Status; expiresAt: Date | string },
  now: Date,
) => (status === 'issued' && new Date(expiresAt) <= now ? 'expired' : status);
