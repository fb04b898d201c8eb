import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

/** 32 bytes that only a holder of APP_SECRET can derive. The purpose keeps its uses apart. */
export const derive = ({ appSecret }: Settings, purpose: string, value: string) =>
  createHmac('sha256', appSecret).update(`${purpose}\n${value}`).digest();

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Good for one text. Setting it up takes longer than using it. */
export function createSeal(key: Buffer): (text: string) => string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  return (text) =>
    Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
      'base64',
    );
}

export function unseal(key: Buffer, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const cipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_BYTES));
  cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    cipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
    cipher.final(),
  ]).toString();
}
