// The calculator: one item's sizes, counts and materials, priced as they are typed.
import { useEffect, useState } from 'react';

import { Blank, Page, Pulse } from '@/components/kit';
import { useFollowRevision } from '@/hooks/useFollowRevision';
import { useCatalog } from '@/stores/catalog';
import { useRecords } from '@/stores/records';
import { revisionToEdit } from '@core/projects';
import type { Item, Project } from '@core/records';

import { ItemForm } from './calculator/ItemForm';
import { blankItem } from './calculator/typedItem';
import type { ScreenProps } from './routes';

/** Keeps the item it opened with, so that a sync never replaces what is being typed. */
function Opened({ project, item }: { project: Project; item: Item | undefined }) {
  const [start] = useState(() => item ?? blankItem(project.id, useCatalog.getState().catalog));
  const [newest] = useState(() => revisionToEdit(project, useRecords.getState().projects));
  const follow = useFollowRevision(project.id);
  const outdated = project.status !== 'draft' && newest.id !== project.id;
  useEffect(() => {
    if (outdated) follow(newest.id);
  }, [outdated, newest, follow]);
  return <ItemForm project={project} start={start} isNew={!item} />;
}

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const { projectId, itemId } = route.params;
  const project = useRecords((records) => records.projects.get(projectId));
  const item = useRecords((records) => records.items.get(itemId ?? ''));
  const loading = useRecords((records) => records.loading);
  const awaitingCatalog = useCatalog((state) => !state.fetchedAt && !state.failed);

  if (project && (item || !itemId) && !awaitingCatalog) {
    return <Opened key={`${projectId}/${itemId}`} project={project} item={item} />;
  }
  return (
    <Page title="Calculator">
      {loading || awaitingCatalog ? (
        <Pulse height={420} />
      ) : (
        <Blank title="No such item" message="It was deleted, or is not in this revision." />
      )}
    </Page>
  );
}
