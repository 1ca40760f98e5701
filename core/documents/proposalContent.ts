// What a client sees of a proposal, in words. The PDF and its preview on screen show only this,
// so cost, markup, hours and sheet counts have no way into either.
import { parseISO } from 'date-fns/parseISO';

import { formatMoney } from '../money';
import { counted, sumOf, longDayText } from '../numbers';
import { catalogOf, itemSizeText, itemTitle } from '../records';
import type { Catalog, Item, ItemEstimate, Snapshot } from '../records';
import { safeFileName } from './fileName';
import { drawItem, type DrawingBox } from './itemDrawing';

export interface Labelled {
  label: string;
  value: string;
}

const FRONT_KEYS = ['door', 'drawer_front'];
const FEATURES = [
  ['door', 'door'],
  ['drawer_front', 'drawer'],
  ['shelf', 'shelf', 'shelves'],
] as const;

const dayText = (day: string) => longDayText(parseISO(day));

const present = (lines: (string | null | undefined | false)[]) =>
  lines.flatMap((line) => (line && line.trim()) || []);

/** Such as "2 doors, 1 shelf", counted from the rows as the maker left them. */
function featuresOf({ parts, hardware }: ItemEstimate): string {
  const counts = FEATURES.map(([key, one, many]) => {
    const qty = sumOf(parts, (row) => (row.key.replace('_inner', '') === key ? row.qty : 0));
    return qty > 0 && counted(qty, one, many);
  });
  const rails = hardware.find((row) => row.kind === 'rail')?.qty ?? 0;
  return present([...counts, rails > 0 && counted(rails, 'hanging rail')]).join(', ');
}

/** A line each for body, fronts and back. From the rows rather than the item, for overrides. */
function materialsOf({ parts }: ItemEstimate, catalog: Catalog): string {
  const groups = new Map(['Body', 'Fronts', 'Back'].map((label) => [label, new Set<string>()]));
  for (const { key, materialId } of parts) {
    if (key.startsWith('drawer_bottom')) continue;
    const group = FRONT_KEYS.includes(key) ? 'Fronts' : key.startsWith('back') ? 'Back' : 'Body';
    groups.get(group)?.add(catalog.get(materialId)?.name ?? materialId);
  }
  return [...groups]
    .filter(([, names]) => names.size > 0)
    .map(([label, names]) => `${label}: ${[...names].join(', ')}`)
    .join('\n');
}

export const proposalFileName = ({ number, project }: Snapshot) =>
  safeFileName(`Proposal ${number} ${project.name}`, 'pdf');

export function proposalContent(snapshot: Snapshot) {
  const { maker, client, project, estimate } = snapshot;
  const catalog = catalogOf(snapshot.materials);
  const money = (minor: number) => formatMoney(minor, project.currency).replace('-', '−');
  const taxed = project.vatPct > 0;

  const lineOf = (item: Item, index: number) => ({
    id: item.id,
    title: itemTitle(item),
    size: itemSizeText(item),
    features: featuresOf(estimate.items[index]!),
    materials: materialsOf(estimate.items[index]!, catalog),
    qty: item.qty,
    amount: money(estimate.lineAmountsMinor[index]!),
    draw: (box: DrawingBox) => drawItem(item, catalog, box),
  });
  const extras = project.extras.map(({ label, amountMinor }) => ({
    label,
    value: money(amountMinor),
  }));
  const subtotals: Labelled[] = [
    { label: 'Subtotal', value: money(estimate.totalMinor) },
    { label: `VAT ${project.vatPct}%`, value: money(estimate.vatMinor) },
  ];

  return {
    number: snapshot.number,
    title: project.name,
    maker: maker.businessName || maker.name,
    makerDetails: present([
      maker.businessName && maker.businessName !== maker.name && maker.name,
      maker.address,
      maker.phone,
      maker.email,
      maker.taxId && `Tax ID ${maker.taxId}`,
    ]),
    client: client && { name: client.name, details: present([client.phone, client.email]) },
    facts: [
      { label: 'Date', value: dayText(snapshot.issuedOn) },
      { label: 'Valid until', value: dayText(snapshot.validUntil) },
      { label: 'Revision', value: `${project.revision}` },
    ],
    lines: snapshot.items.map(lineOf),
    extras,
    subtotals: taxed ? subtotals : [],
    total: { label: taxed ? 'Total with VAT' : 'Total', value: money(estimate.grossMinor) },
    note: `Sizes are the carcass's width × height × depth; fronts and back add to the depth. Prices are in ${project.currency} and hold until ${dayText(snapshot.validUntil)}.`,
    terms: snapshot.terms?.trim() ?? '',
  };
}

export type ProposalContent = ReturnType<typeof proposalContent>;
export type ProposalLine = ProposalContent['lines'][number];
