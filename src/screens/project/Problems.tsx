// What stands between a draft and its proposal, with a missing rate settable on the spot.
import { ProblemList } from '@/components/project/ProblemList';
import type { ProjectView } from '@/hooks/useProjectView';
import { saveProfile } from '@/stores/profile';
import { editProject, setLabourRate } from '@/stores/projects';
import { useRecords } from '@/stores/records';
import { allProblems, catalogCurrency } from '@core/costing';
import { typedMoney, typedNumber } from '@core/numbers';
import { exchangeRateField, minorField, type ProblemCode } from '@core/records';

import { SavedField } from './SavedField';

const typedExchangeRate = typedNumber(exchangeRateField);

export function Problems({ view: { project, estimate, items, catalog } }: { view: ProjectView }) {
  const { currency } = project;
  const followsProfile = useRecords(({ profile }) => profile?.currency === currency);
  const has = (code: ProblemCode) => estimate.problems.some((problem) => problem.code === code);
  const hint = followsProfile ? 'Saved to your account, for all drafts.' : 'For this project.';
  const saveExchangeRate = (exchangeRate: number) =>
    followsProfile
      ? saveProfile({ exchangeRate })
      : editProject(project.id, () => ({ project: { exchangeRate } }));

  return (
    <>
      <ProblemList problems={allProblems(estimate, items)} />
      {has('no_exchange_rate') ? (
        <SavedField
          deliberate
          label="Exchange rate"
          keypad="decimal"
          unit={`${currency} for 1 ${catalogCurrency(catalog)}`}
          hint={hint}
          stored=""
          schema={typedExchangeRate}
          save={saveExchangeRate}
        />
      ) : null}
      {has('no_labour_rate') ? (
        <SavedField
          deliberate
          label="Labour rate"
          keypad="decimal"
          unit={`${currency} an hour`}
          hint={hint}
          stored=""
          schema={typedMoney(minorField, currency)}
          save={(minor) => setLabourRate(project, minor)}
        />
      ) : null}
    </>
  );
}
