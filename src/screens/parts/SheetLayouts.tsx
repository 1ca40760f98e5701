// A project's cutting layout, material by material, with what could not be laid out.
import { useMemo } from 'react';

import { Notice, PageList, Section, Stack, Txt } from '@/components/kit';
import { SheetSharing } from '@/components/project/SheetSharing';
import type { ProjectView } from '@/hooks/useProjectView';
import type { CutList, Layouts, MaterialCuts, MaterialLayout, SheetGroup } from '@core/cutting';
import { sizeText } from '@core/documents/sheetDrawing';
import { counted } from '@core/numbers';
import { LIMITS } from '@core/records';

import { LayoutProgress } from './LayoutProgress';
import { SheetCard } from './SheetCard';

const OVERSIZE_NAMED = 5;

interface Entry {
  cuts: MaterialCuts;
  layout: MaterialLayout;
  /** Absent on the material's heading. */
  group?: SheetGroup;
  first: number;
}

function entriesOf(cutList: CutList, layouts: Layouts | null): Entry[] {
  const entries: Entry[] = [];
  for (const cuts of cutList) {
    const layout = layouts?.[cuts.material.id];
    if (!layout) continue;
    entries.push({ cuts, layout, first: 0 });
    let first = 1;
    for (const group of layout.groups) {
      entries.push({ cuts, layout, group, first });
      first += group.count;
    }
  }
  return entries;
}

function MaterialHeading({ cuts, layout }: Entry) {
  const oversize = cuts.rows.filter((row) => row.oversize);
  const named = oversize
    .slice(0, OVERSIZE_NAMED)
    .map(({ mark, part }) => `${mark} ${part.name} (${sizeText(part)})`);
  if (oversize.length > named.length) named.push(`${oversize.length - named.length} more`);
  const facts = [
    `${counted(layout.toBuy, 'sheet')} to buy`,
    sizeText(cuts.job.sheet),
    layout.sheets > 0 && `${layout.yieldPct}% yield`,
  ];
  const byArea = `The sheets to buy include ${cuts.formulaSheets} counted by area.`;
  return (
    <Section title={cuts.material.name} hint={facts.filter(Boolean).join(' · ')}>
      {oversize.length > 0 ? (
        <Notice
          tone="amber"
          title="Too large for a sheet"
          message={`Not drawn: ${named.join(', ')}. ${byArea}`}
        />
      ) : null}
      {cuts.pooled ? (
        <Notice
          tone="amber"
          title="Too many pieces to lay out"
          message={`A layout takes up to ${LIMITS.piecesPerLayout} pieces, and this material has ${cuts.pieces}. ${byArea} Split the project to get a layout.`}
        />
      ) : null}
    </Section>
  );
}

export function SheetLayouts({ view }: { view: ProjectView }) {
  const { project, cutList, layouts, layoutProgress } = view;
  const entries = useMemo(() => entriesOf(cutList, layouts), [cutList, layouts]);
  return (
    <PageList
      data={entries}
      keyExtractor={({ cuts, first }) => `${cuts.material.id} ${first}`}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      testID="sheet-layouts"
      ListHeaderComponent={
        layouts ? (
          <Stack>
            <SheetSharing view={view} />
            <Txt variant="small" tone="secondary">
              {`Finished sizes, with ${project.kerfMm} mm kerf and ${project.trimMm} mm trim.`}
            </Txt>
          </Stack>
        ) : (
          <LayoutProgress value={layoutProgress} />
        )
      }
      renderItem={({ item: entry }) =>
        entry.group ? (
          <SheetCard cuts={entry.cuts} group={entry.group} first={entry.first} />
        ) : (
          <MaterialHeading {...entry} />
        )
      }
    />
  );
}
