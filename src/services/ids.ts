// Record ids are made on the device, so that a write can be repeated safely.
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Not crypto.randomUUID: browsers withhold it from plain-http pages, which LAN mode serves.
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
