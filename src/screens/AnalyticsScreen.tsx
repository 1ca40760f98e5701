// The Analytics tab: revenue, projects and materials for one month, quarter or year.
import { periodAt, type PeriodKind } from '@core/analytics';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { Blank, Page, Pulse } from '@/components/kit';
import { serverNow, useRecords } from '@/stores/records';

import { Activity } from './analytics/Activity';
import { PeriodPicker } from './analytics/PeriodPicker';
import { RevenueCards } from './analytics/RevenueCards';
import type { ScreenProps } from './routes';

const readClock = () => Date.parse(serverNow());

export function AnalyticsScreen({ navigation }: ScreenProps<'Analytics'>) {
  const projectsById = useRecords((state) => state.projects);
  const currency = useRecords((state) => state.profile?.currency);
  const loading = useRecords((state) => state.loading);
  const projects = useMemo(() => [...projectsById.values()], [projectsById]);

  // The tab stays mounted, also across the turn of a month.
  const [nowMs, setNowMs] = useState(readClock);
  useFocusEffect(useCallback(() => setNowMs(readClock()), []));
  const [kind, setKind] = useState<PeriodKind>('month');
  const [earlierMs, setEarlierMs] = useState<number | null>(null);
  const period = periodAt(kind, earlierMs ?? nowMs);

  if (!currency || projects.length === 0) {
    return (
      <Page title="Analytics" testID="analytics-screen">
        {loading ? (
          <Pulse height={280} />
        ) : (
          <Blank
            icon={ChartColumn}
            title="Nothing to count yet"
            message="Create a project, and mark it done when it is finished. Your revenue and most used materials appear here."
            action={{ label: 'Create a project', onPress: () => navigation.navigate('Project') }}
          />
        )}
      </Page>
    );
  }
  return (
    <Page title="Analytics" testID="analytics-screen">
      <PeriodPicker
        period={period}
        projects={projects}
        nowMs={nowMs}
        onKind={setKind}
        onMove={({ endMs }) => setEarlierMs(endMs > nowMs ? null : endMs - 1)}
      />
      <RevenueCards projects={projects} period={period} ownCurrency={currency} />
      <Activity projects={projects} period={period} />
    </Page>
  );
}
