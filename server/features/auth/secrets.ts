// Hashing and comparing secrets.
import { createHash, timingSafeEqual } from 'node:crypto';

export const digestOf = (text: string) => createHash('sha256').update(text).digest('base64url');

export const sameSecret = (given: string, known: string) =>
  timingSafeEqual(Buffer.from(digestOf(given)), Buffer.from(digestOf(known)));
