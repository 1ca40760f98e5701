// The home tab: every project, the latest change first.
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type { ListRenderItem } from 'react-native';

import { Blank, Chips, IconAction, Page, PageList, Pulse, Row, Stack } from '@/components/kit';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { useRecords } from '@/stores/records';
import { SPACE } from '@/theme';
import { STATUS_LABELS } from '@core/projects';
import { PROJECT_STATUSES, type ProjectStatus } from '@core/records';

import type { ScreenProps } from './routes';
import { latestFirst, type DatedProject } from './workshop/latestFirst';
import { ProjectCard } from './workshop/ProjectCard';

const FILTERS = [
  { value: null, label: 'All' },
  ...PROJECT_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
];
const CARD_HEIGHT = 120;

const keyOf = ({ project }: DatedProject) => project.id;
const renderCard: ListRenderItem<DatedProject> = ({ item }) => <ProjectCard {...item} />;

export function WorkshopScreen({ navigation }: ScreenProps<'Workshop'>) {
  const projects = useRecords((records) => records.projects);
  const items = useRecords((records) => records.itemsByProject);
  const loading = useRecords((records) => records.loading);
  const [status, setStatus] = useState<ProjectStatus | null>(null);

  const all = useMemo(() => latestFirst(projects.values(), items), [projects, items]);
  const shown = useMemo(
    () => (status ? all.filter(({ project }) => project.status === status) : all),
    [all, status],
  );
  const hasProjects = all.length > 0;
  const start = () => navigation.navigate('Project');

  let empty;
  if (loading) {
    empty = (
      <Stack testID="workshop-loading">
        {[0, 1, 2].map((key) => (
          <Pulse key={key} height={CARD_HEIGHT} />
        ))}
      </Stack>
    );
  } else if (hasProjects && status) {
    empty = (
      <Blank
        title="Nothing here"
        message={`No project has the status “${STATUS_LABELS[status]}”.`}
        action={{ label: 'Show all projects', kind: 'secondary', onPress: () => setStatus(null) }}
      />
    );
  } else {
    empty = (
      <Blank
        title="Create your first project"
        message="Type in the measurements, and get the price, the parts list and a proposal."
        action={{ label: 'Start a project', onPress: start }}
      />
    );
  }

  return (
    <Page
      title="Workshop"
      scroll={false}
      actions={
        <Row gap={SPACE.sm}>
          <IconAction
            icon={Images}
            label="Portfolio"
            kind="secondary"
            onPress={() => navigation.navigate('Portfolio')}
          />
          <IconAction
            icon={Plus}
            label="New project"
            kind={hasProjects ? 'main' : 'secondary'}
            onPress={start}
          />
        </Row>
      }
      header={
        <>
          {hasProjects ? (
            <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
          ) : null}
          <SyncNotice onOpen={() => navigation.navigate('Unsent')} />
        </>
      }
      testID="workshop-screen"
    >
      <PageList
        // A new filter starts at the top.
        key={status}
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderCard}
        // Each mounted card costs its project, so few are kept beyond the screen.
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        ListEmptyComponent={empty}
      />
    </Page>
  );
}
