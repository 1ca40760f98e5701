/** @jsxImportSource preact */
// The workshop document's cutting layouts: each different sheet once, with a legend beside it.
import type { Layouts, MaterialCuts, MaterialLayout, SheetGroup } from '../cutting';
import { counted, sumOf } from '../numbers';
import { Block, Figure, Para, shortened, Table } from './page';
import { A4 } from './paper';
import { drawSheet, sizeText } from './sheetDrawing';
import type { WorkshopJob } from './workshopJob';
import { legendOf } from './workshopWords';

const SHEET_WIDTH = 320;
const GAP = 12;
const LEGEND_WIDTH = A4.contentWidth - SHEET_WIDTH - GAP;
/** A row cannot break across pages, so a longer legend goes on in further rows. */
const LEGEND_LINES = 24;
const NAME_CHARACTERS = 18;

function sheetRows(cuts: MaterialCuts, group: SheetGroup, first: number) {
  const { count, yieldPct, offcut } = group;
  const lines = legendOf(cuts.rows, group).map(({ row, qty }) => [
    row.mark,
    shortened(row.part.name, NAME_CHARACTERS),
    sizeText(row.part),
    `×${qty}`,
  ]);
  const legend = (from: number) => (
    <Table
      above={from ? 0 : 4}
      width={LEGEND_WIDTH}
      gap={3}
      pad={1}
      variant="footer"
      columns={[{ width: 23 }, {}, { width: 50, align: 'right' }, { width: 22, align: 'right' }]}
      rows={lines.slice(from, from + LEGEND_LINES)}
    />
  );
  const head = (
    <>
      <Para variant="lead" above={9}>
        {count > 1 ? `Sheets ${first}–${first + count - 1}: cut ${count}` : `Sheet ${first}`}
      </Para>
      <Para variant="small" tone="secondary">
        {`Yield ${yieldPct}%${offcut ? ` · offcut ${sizeText(offcut)}` : ''}`}
      </Para>
      {legend(0)}
    </>
  );
  const drawing = drawSheet(cuts, group, { width: SHEET_WIDTH });
  const rows = [[<Figure key="sheet" drawing={drawing} />, head]];
  for (let from = LEGEND_LINES; from < lines.length; from += LEGEND_LINES) {
    rows.push([<></>, legend(from)]);
  }
  return rows;
}

function leftOutText({ pooled, rows, formulaSheets }: MaterialCuts): string | null {
  if (formulaSheets === 0) return null;
  const sheets = counted(formulaSheets, 'sheet');
  if (pooled) return `Too many parts to lay out: ${sheets} counted by area.`;
  const marks = rows.flatMap((row) => (row.oversize ? row.mark : []));
  return `Too large for a sheet and not drawn: ${marks.join(', ')}. Includes ${sheets} for them.`;
}

function MaterialSheets({ cuts, layout }: { cuts: MaterialCuts; layout: MaterialLayout }) {
  const { sheet, kerfMm, trimMm } = cuts.job;
  const facts = [
    `${counted(layout.toBuy, 'sheet')} of ${sizeText(sheet)}`,
    layout.sheets > 0 && `yield ${layout.yieldPct}%`,
    `kerf ${kerfMm}`,
    `trim ${trimMm}`,
  ];
  const caption = (
    <>
      <Para variant="lead">{cuts.material.name}</Para>
      <Para variant="small" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Para>
      <Para variant="small" tone="accent">
        {leftOutText(cuts)}
      </Para>
    </>
  );
  if (layout.groups.length === 0) return <Block above={14}>{caption}</Block>;
  const rows = layout.groups.flatMap((group, index, groups) =>
    sheetRows(cuts, group, 1 + sumOf(groups.slice(0, index), ({ count }) => count)),
  );
  const columns = [{ width: SHEET_WIDTH + GAP }, {}];
  return <Table above={14} pad={14} gap={GAP} columns={columns} caption={caption} rows={rows} />;
}

export function SheetLayouts({ job, layouts }: { job: WorkshopJob; layouts: Layouts }) {
  if (job.cutList.length === 0) return null;
  const alone = job.only
    ? ' These sheets hold this item alone; the project has its own layout.'
    : '';
  return (
    <Block newPage>
      <Para variant="heading">Cutting layouts</Para>
      <Para variant="small" tone="secondary" above={2}>
        {`Parts are drawn at their finished size: saw to the cut size in the list. Hatching is waste.${alone}`}
      </Para>
      {job.cutList.map((cuts) => (
        <MaterialSheets key={cuts.material.id} cuts={cuts} layout={layouts[cuts.material.id]!} />
      ))}
    </Block>
  );
}
