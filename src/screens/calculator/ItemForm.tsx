// The calculator's page: drawing and sizes first, the total pinned on Save.
import { memo, useDeferredValue } from 'react';

import { ItemDrawing } from '@/components/drawing/ItemDrawing';
import { Action, Notice, Page, Panel, Txt } from '@/components/kit';
import { ProblemList } from '@/components/project/ProblemList';
import { useFollowRevision } from '@/hooks/useFollowRevision';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTask } from '@/hooks/useTask';
import { addItem, editItem } from '@/stores/projects';
import { ask } from '@/stores/prompts';
import { rememberChoices } from '@/stores/usualChoices';
import { blocksSend } from '@core/costing';
import { nameOfKey, orphanedEdits } from '@core/detailing';
import { formatMoney } from '@core/money';
import { itemTitle, PROBLEM_EFFECTS, type Item, type Project } from '@core/records';

import { useAppNavigation } from '../routes';
import { CostBreakdown } from './CostBreakdown';
import { CountFields } from './CountFields';
import { HardwareFields, HoursField } from './HardwareFields';
import { LabourRateField } from './LabourRateField';
import { MaterialFields } from './MaterialFields';
import { SizeFields, TypeField } from './SizeFields';
import { useCalculation } from './useCalculation';
import type { Calculation, ChangeItem, ItemControl } from './useCalculation';

const DRAWING_HEIGHT = 180;

const Details = memo(function Details(props: {
  calculation: Calculation;
  control: ItemControl;
  change: ChangeItem;
}) {
  const { calculation, control, change } = props;
  const { item, project, catalog, estimate, problems, frozen } = calculation;
  const unbuildable = problems.some(({ code }) => code === 'too_small');
  return (
    <>
      <CountFields item={item} control={control} change={change} />
      {/* Below the counts, so that a new warning never moves a button from under the thumb. */}
      <ProblemList problems={item.bodyMaterialId ? problems : []} />
      {!frozen && problems.some(({ code }) => code === 'no_labour_rate') ? (
        <LabourRateField project={project} />
      ) : null}
      <MaterialFields item={item} catalog={catalog} change={change} />
      <HardwareFields calculation={calculation} change={change} />
      <HoursField control={control} hours={estimate.labourHours} />
      {unbuildable ? null : <CostBreakdown calculation={calculation} />}
    </>
  );
});

async function agreesToLoseOverrides({ item, catalog }: Calculation): Promise<boolean> {
  const lost = orphanedEdits(item, catalog).map((edit) => edit.name ?? nameOfKey(edit.key));
  if (lost.length === 0) return true;
  return ask({
    title: 'Drop your changes to these parts?',
    message: `This design no longer has: ${lost.join('; ')}.`,
    confirm: 'Drop and save',
    cancel: 'Keep editing',
    danger: true,
  });
}

interface Props {
  project: Project;
  start: Item;
  isNew: boolean;
}

export function ItemForm({ project, start, isNew }: Props) {
  const navigation = useAppNavigation();
  const follow = useFollowRevision(project.id);
  const { control, calculation, change, changeType, dirty, unreadable } = useCalculation(
    project,
    start,
    isNew,
  );
  const allowLeave = useLeaveGuard(dirty);
  // The drawing and the total answer a keystroke first; the rest of the page follows.
  const settled = useDeferredValue(calculation);
  const { item, catalog, estimate, problems } = calculation;

  const save = useTask(async () => {
    let draftId = project.id;
    if (dirty || isNew) {
      if (!(await agreesToLoseOverrides(calculation))) return;
      draftId = isNew
        ? await addItem(project.id, item)
        : (await editItem(project.id, start.id, () => item)).projectId;
      // The item is safe by now; a device too full to keep the habit must not say otherwise.
      rememberChoices(item).catch(() => {});
    }
    allowLeave();
    follow(draftId);
    if (navigation.getState().routes.at(-2)?.name === 'ItemParts') navigation.goBack();
    else navigation.popTo('Project', { projectId: draftId });
  });

  const obstacle =
    unreadable ??
    (item.bodyMaterialId ? undefined : 'Choose a board for the body.') ??
    problems.find(({ code }) => PROBLEM_EFFECTS[code] === 'blocks_save')?.message;
  const total = problems.some(blocksSend)
    ? 'No price yet'
    : formatMoney(estimate.breakdown.totalMinor, project.currency);
  const warnings = problems.filter(({ code }) => PROBLEM_EFFECTS[code] === 'warns').length;
  const trouble = save.error ?? (unreadable ? undefined : obstacle);

  return (
    <Page
      title={itemTitle(item)}
      subtitle={project.name}
      testID="calculator-screen"
      footer={
        <>
          {trouble ? (
            <Txt variant="small" tone="danger" role="alert">
              {trouble}
            </Txt>
          ) : null}
          <Action
            label={warnings > 0 && !obstacle ? `Save, ${warnings} to check` : 'Save'}
            amount={obstacle ? '—' : total}
            disabled={Boolean(obstacle)}
            busy={save.busy}
            onPress={() => save.run()}
            testID="save-item"
          />
        </>
      }
    >
      {project.status === 'draft' ? null : (
        <Notice message="This project is no longer a draft. Saving a change starts a new revision at today's prices." />
      )}
      <TypeField type={item.type} onChange={changeType} />
      <Panel style={{ opacity: obstacle ? 0.5 : 1 }}>
        <ItemDrawing item={item} catalog={catalog} height={DRAWING_HEIGHT} />
      </Panel>
      <SizeFields control={control} />
      <Details calculation={settled} control={control} change={change} />
    </Page>
  );
}
