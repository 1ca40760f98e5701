// When a supplier's price is too old to trust.

const FRESH_FOR_MS = 24 * 60 * 60 * 1000;

export function isStale(material: { updatedAt: string }, nowMs: number): boolean {
  return nowMs - Date.parse(material.updatedAt) > FRESH_FOR_MS;
}
