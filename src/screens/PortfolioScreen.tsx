// The published projects as a grid, to show to a client or share as one file.
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Action, Blank, IconAction, Notice, Page, PageList, Pulse } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { sharePortfolio } from '@/stores/portfolio';
import { useRecords } from '@/stores/records';
import { SPACE } from '@/theme';
import { counted } from '@core/numbers';
import type { Project } from '@core/records';

import { EntryTile } from './portfolio/EntryTile';
import { ProjectChooser } from './portfolio/ProjectChooser';
import type { ScreenProps } from './routes';

/** By the day the work was finished or begun, so that an edit does not reorder the grid. */
const dateOf = ({ doneAt, statusHistory }: Project) => doneAt ?? statusHistory[0]?.at ?? '';
const newestFirst = (a: Project, b: Project) =>
  dateOf(b).localeCompare(dateOf(a)) || a.id.localeCompare(b.id);

export function PortfolioScreen({ navigation }: ScreenProps<'Portfolio'>) {
  const projects = useRecords((records) => records.projects);
  const loading = useRecords((records) => records.loading);
  const sorted = useMemo(() => [...projects.values()].sort(newestFirst), [projects]);
  const published = sorted.filter((project) => project.published);
  const [choosing, setChoosing] = useState(false);
  const share = useTask(() => sharePortfolio(published));
  const any = published.length > 0;

  const choose = () => setChoosing(true);
  function open(projectId: string) {
    setChoosing(false);
    navigation.navigate('PortfolioEntry', { projectId });
  }

  const empty = (
    <Blank
      icon={Images}
      title="Show your best work"
      message="Publish a project with photos and a few words, then share it with clients. Prices stay private."
      action={
        sorted.length > 0
          ? { label: 'Publish a project', onPress: choose }
          : { label: 'Create a project first', onPress: () => navigation.navigate('Project', {}) }
      }
    />
  );
  const footer = (
    <>
      {share.error ? <Notice tone="danger" message={share.error} /> : null}
      <Action label="Share portfolio" icon={Share} busy={share.busy} onPress={share.run} />
    </>
  );

  return (
    <Page
      title="Portfolio"
      subtitle={any ? counted(published.length, 'project') : undefined}
      scroll={false}
      actions={
        any && (
          <IconAction kind="secondary" icon={Plus} label="Publish a project" onPress={choose} />
        )
      }
      footer={any && footer}
    >
      <PageList
        data={published}
        numColumns={2}
        columnWrapperStyle={styles.pair}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryTile project={item} onPress={() => open(item.id)} />}
        ListEmptyComponent={loading ? <Pulse height={200} /> : empty}
      />
      {choosing ? (
        <ProjectChooser
          projects={sorted.filter((project) => !project.published)}
          onChoose={open}
          onClose={() => setChoosing(false)}
        />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({ pair: { marginHorizontal: -SPACE.gap / 2 } });
