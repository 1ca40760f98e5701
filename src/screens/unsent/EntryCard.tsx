// One unsent record: what it is and, if the server refused it, why, with retry and discard.
import { itemSizeText, itemTitle } from '@core/records';

import { Action, Grow, Notice, Panel, Row, Tag, Txt } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import type { QueueEntry } from '@/services/sync/types';
import { ask } from '@/stores/prompts';
import { useRecords } from '@/stores/records';
import { countDiscardedWith, discardEntry, retryEntry } from '@/stores/unsent';

export function EntryCard({ entry }: { entry: QueueEntry }) {
  const { record, refusal } = entry;
  const projectName = useRecords((state) =>
    'projectId' in record ? state.projects.get(record.projectId)?.name : undefined,
  );
  const { title, kind } = wordsFor(entry);
  const removed = 'deletedAt' in record && record.deletedAt;
  const detail = [removed && 'Deleted', kind, projectName].filter(Boolean).join(' · ');
  const task = useTask((action: (entry: QueueEntry) => Promise<void>) => action(entry));

  async function discard() {
    const others = countDiscardedWith(entry);
    const alsoLost = others > 0 ? ` Unsent items and photos that need it go too (${others}).` : '';
    const confirmed = await ask({
      title: 'Discard this change?',
      message: `“${title}” goes back to the server's version, or is removed if it has none.${alsoLost}`,
      confirm: 'Discard',
      danger: true,
    });
    if (confirmed) await task.run(discardEntry);
  }

  return (
    <Panel testID="unsent-entry">
      <Row align="flex-start">
        <Grow>
          <Txt variant="strong" numberOfLines={2}>
            {title}
          </Txt>
          <Txt variant="small" tone="secondary" numberOfLines={2}>
            {detail}
          </Txt>
        </Grow>
        {refusal ? <Tag label="Needs attention" tone="amber" /> : <Tag label="Waiting" />}
      </Row>
      {refusal ? (
        <>
          <Txt>{refusal.message}</Txt>
          <Row>
            <Grow>
              <Action
                kind="secondary"
                compact
                label="Retry"
                spokenLabel={`Retry ${title}`}
                onPress={() => void task.run(retryEntry)}
              />
            </Grow>
            <Grow>
              <Action
                kind="danger"
                compact
                label="Discard"
                spokenLabel={`Discard ${title}`}
                onPress={() => void discard()}
              />
            </Grow>
          </Row>
        </>
      ) : null}
      {task.error ? <Notice tone="danger" message={task.error} /> : null}
    </Panel>
  );
}

function wordsFor({ resource, record }: QueueEntry): { title: string; kind: string } {
  switch (resource) {
    case 'profiles':
      return { title: record.name, kind: 'Profile' };
    case 'clients':
      return { title: record.name, kind: 'Client' };
    case 'projects':
      return { title: record.name, kind: 'Project' };
    case 'items':
      return { title: itemTitle(record), kind: itemSizeText(record) };
    case 'portfolio-photos':
      return { title: 'Photo', kind: 'Project photo' };
    case 'media':
      return { title: 'Image', kind: 'Upload' };
  }
}
