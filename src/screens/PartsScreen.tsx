// The second step of a job: the project's parts, how they are cut, and what to buy.
import { useState } from 'react';

import { Action, Blank, Page, Segments } from '@/components/kit';
import { ProjectStatusBadge } from '@/components/project/ProjectStatusBadge';
import { StepBar } from '@/components/project/StepBar';
import { useProjectView } from '@/hooks/useProjectView';
import { canBeSent } from '@core/costing';
import { formatMoney } from '@core/money';

import { MissingPage } from './parts/pieces';
import { ProjectRows } from './parts/ProjectRows';
import { SheetLayouts } from './parts/SheetLayouts';
import { ShoppingList } from './parts/ShoppingList';
import type { ScreenProps } from './routes';

const LISTS = { Parts: ProjectRows, Layout: SheetLayouts, Shopping: ShoppingList };
type ListName = keyof typeof LISTS;
const OPTIONS = (Object.keys(LISTS) as ListName[]).map((name) => ({ value: name, label: name }));

export function PartsScreen({ navigation, route }: ScreenProps<'Parts'>) {
  const { projectId } = route.params;
  const view = useProjectView(projectId);
  const [shown, setShown] = useState<ListName>('Parts');
  if (!view) return <MissingPage what="project" />;

  const { project, items, estimate } = view;
  const page = {
    title: 'Parts',
    subtitle: project.name,
    actions: <ProjectStatusBadge status={project.status} />,
    testID: 'parts-screen',
  };
  const steps = <StepBar projectId={projectId} current="Parts" />;

  if (items.length === 0) {
    const addItem = () => navigation.navigate('Calculator', { projectId });
    return (
      <Page {...page} header={steps}>
        <Blank
          title="Nothing to cut yet"
          message="Add an item, and its parts, cutting layout and shopping list appear here."
          action={{ label: 'Add an item', onPress: addItem }}
        />
      </Page>
    );
  }

  const List = LISTS[shown];
  const vat = estimate.vatMinor > 0 ? ' with VAT' : '';
  const total = formatMoney(estimate.grossMinor, project.currency) + vat;
  const shownTotal = estimate.provisional ? `About ${total}` : total;
  return (
    <Page
      {...page}
      scroll={false}
      header={
        <>
          {steps}
          <Segments bare label="Show" options={OPTIONS} value={shown} onChange={setShown} />
        </>
      }
      footer={
        <Action
          label="Proposal"
          amount={canBeSent(estimate) ? shownTotal : 'Price incomplete'}
          onPress={() => navigation.navigate('Proposal', { projectId })}
          testID="to-proposal"
        />
      }
    >
      <List view={view} />
    </Page>
  );
}
