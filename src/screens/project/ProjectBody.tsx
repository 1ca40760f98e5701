// The project editor's scrolling body: one virtualised list, with the forms above and below it.
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ListRenderItem } from 'react-native';

import { Action, FormList, Section, Stack, Txt } from '@/components/kit';
import { SheetSharing } from '@/components/project/SheetSharing';
import { SPACE } from '@/theme';
import { blocksSend } from '@core/costing';
import { formatMoney } from '@core/money';
import { counted } from '@core/numbers';
import { LIMITS, type Item } from '@core/records';

import { Revisions } from '../proposal/Revisions';
import { ClientForm } from './ClientForm';
import { ClientPicker } from './ClientPicker';
import { Details, Notes } from './Details';
import { ItemCard } from './ItemCard';
import { Price } from './Price';
import { Problems } from './Problems';
import { NextMove, Status } from './Status';
import type { ProjectEditor } from './useProjectEditor';

/** A longer list can be folded away, to reach the price below it. */
const FOLDS_ABOVE = 5;

interface Props {
  editor: ProjectEditor;
  onAddItem: () => void;
}

export function ProjectBody({ editor, onAddItem }: Props) {
  const { view, pricing, isDraft, newer, keep } = editor;
  const [clientSheet, setClientSheet] = useState<'pick' | 'edit' | null>(null);
  const [folded, setFolded] = useState(false);
  const items = view?.items ?? [];
  const folds = items.length > FOLDS_ABOVE;
  const full = items.length >= LIMITS.itemsPerProject;

  const renderItem: ListRenderItem<Item> = ({ item, index }) => {
    if (!view) return null;
    const problems = view.estimate.items[index]?.problems ?? [];
    return (
      <ItemCard
        item={item}
        catalog={view.catalog}
        amount={formatMoney(view.estimate.lineAmountsMinor[index] ?? 0, pricing.currency)}
        problemCount={problems.length}
        blocked={problems.some(blocksSend)}
        newerId={newer?.id}
      />
    );
  };

  const above = (
    <Stack>
      {view && !isDraft ? <NextMove project={view.project} newer={newer} /> : null}
      <Details
        editor={editor}
        onPickClient={() => setClientSheet('pick')}
        onEditClient={() => setClientSheet('edit')}
      />
      <Section
        title="Items"
        hint={
          items.length === 0 ? 'Add a piece of furniture to see its price and parts.' : undefined
        }
        action={
          folds ? (
            <Action
              kind="quiet"
              label={`${folded ? 'Show' : 'Hide'} ${counted(items.length, 'item')}`}
              onPress={() => setFolded(!folded)}
            />
          ) : null
        }
      />
    </Stack>
  );

  const below = (
    <Stack gap={SPACE.md}>
      {items.length > 0 ? (
        <Action kind="secondary" icon={Plus} label="Add item" disabled={full} onPress={onAddItem} />
      ) : null}
      {full ? (
        <Txt variant="small" tone="secondary" align="center">
          A project holds at most {LIMITS.itemsPerProject} items.
        </Txt>
      ) : null}
      {view && isDraft ? <Problems view={view} /> : null}
      <Price editor={editor} />
      {view ? <SheetSharing view={view} /> : null}
      <Notes editor={editor} />
      {view ? <Revisions project={view.project} opens="Project" /> : null}
      {view ? <Status project={view.project} /> : null}
    </Stack>
  );

  const closeSheet = () => setClientSheet(null);
  return (
    <>
      <FormList
        data={folds && folded ? [] : items}
        renderItem={renderItem}
        initialNumToRender={6}
        ListHeaderComponent={above}
        ListFooterComponent={below}
      />
      {/* Outside the list, since a list inside another does not scroll. */}
      {clientSheet === 'pick' ? (
        <ClientPicker onPick={(clientId) => keep({ clientId })} onClose={closeSheet} />
      ) : null}
      {clientSheet === 'edit' && view?.client ? (
        <ClientForm client={view.client} onClose={closeSheet} />
      ) : null}
    </>
  );
}
