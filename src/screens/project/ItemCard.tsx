// One item of a project: it opens the Calculator, and can be duplicated or deleted.
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ItemDrawing } from '@/components/drawing/ItemDrawing';
import { Grow, IconAction, Notice, Panel, Row, Tag, Tap, Txt } from '@/components/kit';
import { useFollowRevision } from '@/hooks/useFollowRevision';
import { useTask } from '@/hooks/useTask';
import { deleteItem, duplicateItem, idInRevision } from '@/stores/projects';
import { ask, toast } from '@/stores/prompts';
import { useRecords } from '@/stores/records';
import { SPACE } from '@/theme';
import { counted } from '@core/numbers';
import { itemSizeText, itemTitle, type Catalog, type Item } from '@core/records';

import { useAppNavigation } from '../routes';

interface Props {
  item: Item;
  catalog: Catalog;
  amount: string;
  problemCount: number;
  /** One of the problems stops Send. */
  blocked: boolean;
  /** The revision that takes edits, when it is not this item's. */
  newerId?: string;
}

export const ItemCard = memo(function ItemCard(props: Props) {
  const { item, catalog, amount, problemCount, blocked, newerId } = props;
  const { id, projectId } = item;
  const navigation = useAppNavigation();
  const follow = useFollowRevision(projectId);
  const title = itemTitle(item);

  function open() {
    if (!newerId) return navigation.navigate('Calculator', { projectId, itemId: id });
    const itemId = idInRevision(id, projectId, newerId);
    follow(newerId);
    if (useRecords.getState().items.has(itemId)) {
      navigation.navigate('Calculator', { projectId: newerId, itemId });
    }
  }
  const duplicate = useTask(async () => {
    const draftId = await duplicateItem(projectId, id);
    toast('The copy is at the end of the list.');
    follow(draftId);
  });
  const remove = useTask(async () => {
    const agreed = await ask({
      title: `Delete “${title}”?`,
      message: 'Its parts, and any changes you made to them, go with it.',
      confirm: 'Delete',
      danger: true,
    });
    if (agreed) follow(await deleteItem(projectId, id));
  });
  const error = duplicate.error ?? remove.error;

  return (
    <Panel style={styles.card} testID="item-card">
      <Tap onPress={open} style={styles.opener} testID="open-item">
        <ItemDrawing item={item} catalog={catalog} height={56} thumbnail />
        <Grow>
          <Txt variant="strong" numberOfLines={2}>
            {title}
          </Txt>
          <Txt variant="small" tone="secondary">
            {itemSizeText(item)} · Qty {item.qty}
          </Txt>
        </Grow>
      </Tap>
      <Row gap={0}>
        <Grow>
          <Row gap={SPACE.sm} wrap>
            <Txt variant="amount" testID="line-amount">
              {amount}
            </Txt>
            {problemCount > 0 ? (
              <Tag label={counted(problemCount, 'problem')} tone={blocked ? 'danger' : 'amber'} />
            ) : null}
          </Row>
        </Grow>
        <Row gap={0} style={styles.tools}>
          <IconAction
            icon={Copy}
            tone="secondary"
            label={`Duplicate ${title}`}
            onPress={duplicate.run}
          />
          <IconAction
            icon={Trash}
            tone="secondary"
            label={`Delete ${title}`}
            onPress={remove.run}
          />
        </Row>
      </Row>
      {error ? <Notice tone="danger" message={error} /> : null}
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  opener: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  tools: { marginRight: -SPACE.gap },
});
