/** @jsxImportSource preact */
// The workshop's document: items with their hardware, rows by material, then the layouts.

import type { CutRow, Layouts, MaterialCuts } from '../cutting';
import { cutSizeOf, edgesOf } from '../detailing';
import { counted, sumOf, longDayText } from '../numbers';
import { itemSizeText, itemTitle, type Catalog } from '../records';
import { drawItem } from './itemDrawing';
import { Block, documentHtml, Figure, Para, shortened, Table, type Column } from './page';
import { A4 } from './paper';
import { sizeText } from './sheetDrawing';
import type { WorkshopItem, WorkshopJob } from './workshopJob';
import { SheetLayouts } from './workshopLayouts';
import { edgingNameOf, hardwareLinesOf, rowNoteOf, warningsOf } from './workshopWords';

const GAP = 14;
const LONG_TITLE = 60;
/** An item's name is given whole beside its drawing, and only recalled in each row. */
const ITEM_CHARACTERS = 28;
/** A row cannot break across pages, so longer lists go under the drawing instead of beside it. */
const MOST_NOTES_BESIDE = 10;

const ROW_COLUMNS: Column[] = [
  { title: 'Mark', width: 38 },
  { title: 'Part' },
  { title: 'Qty', width: 36, align: 'right' },
  { title: 'Cut size', width: 84, align: 'right' },
  { title: 'Finished', width: 70, align: 'right' },
  { title: 'Thick', width: 50, align: 'center' },
  { title: 'Edges and edging', width: 96 },
];

function Opening({ job, layouts, day }: { job: WorkshopJob; layouts: Layouts; day: string }) {
  const { project, only, items, cutList } = job;
  const title = only ? itemTitle(only.item) : project.name;
  const facts = Object.entries({
    Date: day,
    Revision: project.revision,
    Items: sumOf(items, ({ item }) => item.qty),
    Pieces: sumOf(cutList, (cuts) => cuts.pieces),
    Sheets: sumOf(cutList, (cuts) => layouts[cuts.material.id]!.toBuy),
  });
  return (
    <>
      <Para variant="label" tone="accent">
        Workshop copy
      </Para>
      <Para variant={title.length > LONG_TITLE ? 'heading' : 'title'} above={2}>
        {title}
      </Para>
      <Para tone="secondary">{only && `Item ${only.letter} of ${project.name}`}</Para>
      <Table
        above={12}
        tinted
        pad={9}
        inset={GAP}
        columns={facts.map((_, index) => (index ? {} : { width: 140 }))}
        rows={[
          facts.map(([label, value]) => (
            <>
              <Para variant="label" tone="muted">
                {label}
              </Para>
              <Para variant="strong">{value}</Para>
            </>
          )),
        ]}
      />
    </>
  );
}

function ItemCard({ entry, job }: { entry: WorkshopItem; job: WorkshopJob }) {
  const { item, letter } = entry;
  const box = job.items.length === 1 ? { width: 220, height: 180 } : { width: 132, height: 104 };
  const hardware = hardwareLinesOf(entry, job.catalog);
  const warnings = warningsOf(entry);
  const beside = hardware.length + warnings.length <= MOST_NOTES_BESIDE;
  const notes = (
    <>
      <Table
        above={5}
        variant="small"
        width={A4.contentWidth - (beside ? box.width + GAP : 0)}
        columns={[{ width: 88 }, {}]}
        rows={hardware.map(({ count, product, note }) => [
          count,
          <>
            <Para variant="small">{product}</Para>
            <Para variant="small" tone="muted">
              {note}
            </Para>
          </>,
        ])}
      />
      {warnings.map((warning, index) => (
        <Para key={index} variant="small" tone="accent" above={4}>
          {`Check: ${warning}`}
        </Para>
      ))}
    </>
  );
  const words = (
    <>
      <Para variant="lead">{[letter, itemTitle(item)].filter(Boolean).join(' · ')}</Para>
      <Para tone="secondary">{`${itemSizeText(item)} · make ${item.qty}`}</Para>
      {beside && notes}
    </>
  );
  return (
    <>
      <Table
        ruled
        pad={9}
        gap={GAP}
        columns={[{ width: box.width + GAP }, {}]}
        rows={[[<Figure key="drawing" drawing={drawItem(item, job.catalog, box)} />, words]]}
      />
      {!beside && notes}
    </>
  );
}

function cellsOf(row: CutRow, catalog: Catalog, withItem: boolean) {
  const { part } = row;
  const strong = (text: string | number) => <Para variant="strong">{text}</Para>;
  const under = (text: string | null, tone: 'muted' | 'accent' = 'muted') => (
    <Para variant="footer" tone={tone}>
      {text}
    </Para>
  );
  return [
    strong(row.mark),
    <>
      <Para>{part.name}</Para>
      {under(withItem ? shortened(row.itemName, ITEM_CHARACTERS) : null)}
      {under(rowNoteOf(row), 'accent')}
    </>,
    strong(row.qty),
    strong(sizeText(cutSizeOf(part, catalog))),
    sizeText(part),
    part.thicknessMm,
    <>
      <Para>{edgesOf(part).join(' ') || '–'}</Para>
      {under(edgingNameOf(part, catalog))}
    </>,
  ];
}

function Rows({ cuts, job }: { cuts: MaterialCuts; job: WorkshopJob }) {
  const { material, rows, pieces } = cuts;
  const grain = material.grained ? ' · grain runs along each length' : '';
  return (
    <Table
      above={14}
      ruled
      pad={3}
      columns={ROW_COLUMNS}
      caption={
        <>
          <Para variant="lead">{material.name}</Para>
          <Para variant="small" tone="secondary">
            {`${material.id} · ${counted(pieces, 'piece')}${grain}`}
          </Para>
        </>
      }
      rows={rows.map((row) => cellsOf(row, job.catalog, job.items.length > 1))}
    />
  );
}

/** `layouts` are those of `job.cutList`, which for one item are not the project's. */
export function workshopHtml(job: WorkshopJob, layouts: Layouts, date: Date): string {
  const { project, only, items, cutList } = job;
  const day = longDayText(date);
  const name = only ? `${itemTitle(only.item)} · ${project.name}` : project.name;
  return documentHtml(
    { title: `Workshop copy: ${name}`, footer: `Revision ${project.revision} · ${day} · ${name}` },
    <>
      <Opening job={job} layouts={layouts} day={day} />
      <Block above={6}>
        {items.map((entry) => (
          <ItemCard key={entry.item.id} entry={entry} job={job} />
        ))}
      </Block>
      <Block newPage={items.length > 1} above={items.length > 1 ? 0 : 18}>
        <Para variant="heading">Parts</Para>
        <Para variant="small" tone="secondary" above={2}>
          Sizes are length × width in mm. Cut size is the finished size less the edging. L1 and L2
          are the edges along the length, L1 facing front; W1 and W2 are the ends.
        </Para>
        {cutList.map((cuts) => (
          <Rows key={cuts.material.id} cuts={cuts} job={job} />
        ))}
      </Block>
      <SheetLayouts job={job} layouts={layouts} />
    </>,
  );
}
