// Picks the project to publish from those not yet in the portfolio.
import { useState } from 'react';

import { BottomSheet, LinkRow, PageList, SearchField, Txt } from '@/components/kit';
import { STATUS_LABELS } from '@core/projects';
import type { Project } from '@core/records';

interface Props {
  projects: readonly Project[];
  onChoose: (projectId: string) => void;
  onClose: () => void;
}

const hintOf = ({ status, revision }: Project) =>
  STATUS_LABELS[status] + (revision > 1 ? ` · Revision ${revision}` : '');

export function ProjectChooser({ projects, onChoose, onClose }: Props) {
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  return (
    <BottomSheet
      open
      scroll={false}
      title="Choose a project"
      onClose={onClose}
      header={<SearchField label="Search projects" value={query} onChangeText={setQuery} />}
    >
      <PageList
        data={projects.filter(({ name }) => name.toLowerCase().includes(sought))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LinkRow label={item.name} hint={hintOf(item)} onPress={() => onChoose(item.id)} />
        )}
        ListEmptyComponent={
          <Txt tone="secondary">
            {projects.length > 0
              ? 'No project has that name. Try fewer letters.'
              : 'Every project is published. Start another in the Workshop.'}
          </Txt>
        }
      />
    </BottomSheet>
  );
}
