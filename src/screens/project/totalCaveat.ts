// What a reader must know about a total that is shown on its own.
import type { Tone } from '@/theme';

interface Standing {
  incomplete: boolean;
  provisional: boolean;
  vatPct: number;
}

export function totalCaveat(standing: Standing): { text: string; tone: Tone } | null {
  if (standing.incomplete) return { text: 'Price incomplete', tone: 'danger' };
  if (standing.provisional) return { text: 'Provisional total', tone: 'amber' };
  return standing.vatPct > 0 ? { text: 'Total before VAT', tone: 'secondary' } : null;
}
