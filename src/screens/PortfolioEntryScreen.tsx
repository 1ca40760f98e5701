// One project's place in the portfolio, or the word that the project is gone.
import { Blank, Page, Pulse } from '@/components/kit';
import { useRecords } from '@/stores/records';

import { EntryEditor } from './portfolio/EntryEditor';
import type { ScreenProps } from './routes';

export function PortfolioEntryScreen({ navigation, route }: ScreenProps<'PortfolioEntry'>) {
  const project = useRecords((records) => records.projects.get(route.params.projectId));
  const loading = useRecords((records) => records.loading);
  const showGrid = () => navigation.popTo('Portfolio');
  if (project) return <EntryEditor project={project} onPublished={showGrid} />;
  return (
    <Page title="Portfolio">
      {loading ? (
        <Pulse height={200} />
      ) : (
        <Blank
          title="This project is gone"
          message="It may have been deleted on another device."
          action={{ label: 'Open the portfolio', onPress: showGrid }}
        />
      )}
    </Page>
  );
}
