/** @jsxImportSource preact */
// The proposal that a client receives.
import type { Snapshot } from '../records';
import { Block, documentHtml, Figure, Letterhead, Para, PhotoGrid, Table } from './page';
import { A4 } from './paper';
import { proposalContent, type ProposalContent, type ProposalLine } from './proposalContent';

/** Data URIs of the snapshot's logo and photos. */
export interface ProposalImages {
  logo: string | null;
  photos: readonly string[];
}

const GAP = 14;
const QTY_WIDTH = 40;
const TOTALS_WIDTH = 270;
const LONG_PARAGRAPH = 800;

/** A short proposal has room for larger drawings. */
const drawingBox = (lines: number) =>
  lines === 1 ? { width: 170, height: 136 } : { width: 128, height: 96 };

/** Wide enough that the longest amount stays on one line. */
const amountWidth = (amounts: string[], size: number) =>
  Math.max(56, ...amounts.map((amount) => Math.ceil(amount.length * size * 0.54)));

function Opening({ content }: { content: ProposalContent }) {
  const { client, facts } = content;
  const field = (label: string, value: string, details: string[] = []) => (
    <>
      <Para variant="label" tone="muted">
        {label}
      </Para>
      <Para variant="strong" above={2}>
        {value}
      </Para>
      <Para variant="small" tone="secondary">
        {details.join('\n')}
      </Para>
    </>
  );
  const columns = [{ width: 104 }, { width: 104 }, { width: 58 }];
  const cells = facts.map(({ label, value }) => field(label, value));
  return (
    <>
      <Para variant="label" tone="accent" above={30}>
        {`Proposal ${content.number}`}
      </Para>
      <Para variant={content.title.length > 60 ? 'heading' : 'title'} above={2}>
        {content.title}
      </Para>
      <Table
        above={14}
        tinted
        pad={11}
        inset={GAP}
        columns={client ? [{}, ...columns] : [...columns.slice(0, -1), {}]}
        rows={[client ? [field('Prepared for', client.name, client.details), ...cells] : cells]}
      />
    </>
  );
}

function Description({ line, position }: { line: ProposalLine; position: string }) {
  return (
    <>
      <Para variant="lead">{`${position}${line.title}`}</Para>
      <Para above={1}>{line.size}</Para>
      <Para>{line.features}</Para>
      <Para variant="small" tone="muted" above={5}>
        {line.materials}
      </Para>
    </>
  );
}

function Lines({ content: { lines, extras } }: { content: ProposalContent }) {
  const box = drawingBox(lines.length);
  const amounts = [...lines.map((line) => line.amount), ...extras.map((extra) => extra.value)];
  const amount = { width: amountWidth(amounts, 11.5) + GAP, align: 'right' } as const;
  const lead = (text: string) => <Para variant="lead">{text}</Para>;
  return (
    <>
      <Table
        above={18}
        ruled
        pad={9}
        gap={GAP}
        inset={GAP}
        columns={[
          { title: 'Item', width: box.width + 2 * GAP },
          {},
          { title: 'Qty', width: QTY_WIDTH, align: 'right' },
          { title: 'Amount', ...amount },
        ]}
        rows={lines.map((line, index) => [
          <Figure key="drawing" drawing={line.draw(box)} />,
          <Description
            key="words"
            line={line}
            position={lines.length > 1 ? `${index + 1}. ` : ''}
          />,
          lead(`${line.qty}`),
          lead(line.amount),
        ])}
      />
      <Table
        ruled
        pad={7}
        gap={GAP}
        inset={GAP}
        variant="lead"
        columns={[{ width: box.width + 2 * GAP }, {}, amount]}
        rows={extras.map(({ label, value }) => [null, label, value])}
      />
    </>
  );
}

function Totals({ content: { subtotals, total, note } }: { content: ProposalContent }) {
  const width = Math.max(TOTALS_WIDTH, amountWidth([total.value], 17) + 120);
  const columns = [{ width: 108 }, { align: 'right' as const }];
  const sums = (
    <>
      <Table
        width={width}
        pad={2}
        inset={GAP}
        columns={columns}
        rows={subtotals.map(({ label, value }) => [label, value])}
      />
      <Table
        width={width}
        above={subtotals.length && 6}
        tinted
        middle
        pad={10}
        inset={GAP}
        columns={columns}
        rows={[
          [
            <Para key="label" variant="subheading">
              {total.label}
            </Para>,
            <Para key="value" variant="figure" tone="accent">
              {total.value}
            </Para>,
          ],
        ]}
      />
    </>
  );
  const remark = (
    <Para variant="small" tone="muted" above={2}>
      {note}
    </Para>
  );
  return (
    <Table
      above={14}
      gap={32}
      columns={[{ width: A4.contentWidth - width }, {}]}
      rows={[[remark, sums]]}
    />
  );
}

/** The heading stays with the first paragraph, unless that is long enough to leave a hole. */
function Terms({ text }: { text: string }) {
  const paragraphs = text.split(/\n\s*\n/);
  const [first, ...others] = paragraphs.map((paragraph, index) => (
    <Para key={index} variant="small" tone="secondary" above={6}>
      {paragraph}
    </Para>
  ));
  return (
    <>
      <Block together={paragraphs[0]!.length < LONG_PARAGRAPH} above={22}>
        <Para variant="subheading">Terms</Para>
        {first}
      </Block>
      {others}
    </>
  );
}

export function proposalHtml(snapshot: Snapshot, { logo, photos }: ProposalImages): string {
  const content = proposalContent(snapshot);
  const name = `Proposal ${content.number}`;
  return documentHtml(
    { title: `${name}: ${content.title}`, footer: `${name} · ${content.maker}` },
    <>
      <Letterhead name={content.maker} logo={logo} details={content.makerDetails} />
      <Opening content={content} />
      <Lines content={content} />
      <Totals content={content} />
      {content.terms && <Terms text={content.terms} />}
      {photos.length > 0 && (
        <Block together above={22}>
          <Para variant="subheading">Photos</Para>
          <PhotoGrid photos={photos.slice(0, 2)} above={3} />
        </Block>
      )}
      <PhotoGrid photos={photos.slice(2)} />
    </>,
  );
}
