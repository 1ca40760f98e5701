// The two kinds of row that an item carries, and how each is read from it and written into it.
import { hardwareRecordsOf, partRecordsOf, withHardware, withPartValues } from '@core/detailing';
import { hardwareLineSchema, partSchema } from '@core/records';
import type { Catalog, HardwareLine, Item, Part } from '@core/records';
import type { z } from 'zod';

export type Row = Part | HardwareLine;

export interface RowKind<T extends Row = Row> {
  path: string;
  noun: string;
  schema: z.ZodType<T>;
  rowsOf(item: Item, catalog: Catalog): T[];
  withRow(item: Item, catalog: Catalog, key: string, row: T): Item;
}

const parts: RowKind<Part> = {
  path: '/parts',
  noun: 'part',
  schema: partSchema,
  rowsOf: partRecordsOf,
  withRow: withPartValues,
};

const hardwareLines: RowKind<HardwareLine> = {
  path: '/hardware-lines',
  noun: 'hardware line',
  schema: hardwareLineSchema,
  rowsOf: hardwareRecordsOf,
  withRow: (item, _catalog, key, { materialId, qty }) =>
    withHardware(item, key, { materialId, qty, picked: true }),
};

export const ROW_KINDS: RowKind[] = [parts, hardwareLines];
