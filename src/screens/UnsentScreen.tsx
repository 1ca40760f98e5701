// Changes that are on this device only: those the server refused first, then those waiting.
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useMemo } from 'react';

import { Action, Blank, Notice, Page, PageList } from '@/components/kit';
import { useTask } from '@/hooks/useTask';
import { OfflineError } from '@/services/api';
import { syncNow } from '@/stores/records';
import { useUnsent } from '@/stores/unsent';

import { EntryCard } from './unsent/EntryCard';

const WAITING = 'These are saved on this device, and are sent as soon as the server answers.';

export function UnsentScreen() {
  const entries = useUnsent((state) => state.entries);
  const failure = useUnsent((state) => state.failure);
  const sync = useTask(syncNow);
  const waiting = entries.some((entry) => !entry.refusal);
  const ordered = useMemo(
    () => [...entries.filter((e) => e.refusal), ...entries.filter((e) => !e.refusal)],
    [entries],
  );
  const cause = failure instanceof OfflineError ? 'No connection to the server' : failure?.message;

  return (
    <Page
      title="Unsent changes"
      scroll={false}
      footer={
        waiting ? (
          <Action label="Send now" busy={sync.busy} onPress={() => void sync.run()} />
        ) : null
      }
      testID="unsent"
    >
      <PageList
        data={ordered}
        keyExtractor={(entry) => entry.position}
        renderItem={({ item }) => <EntryCard entry={item} />}
        ListHeaderComponent={waiting ? <Notice title={cause} message={WAITING} /> : null}
        ListEmptyComponent={
          <Blank
            icon={CloudCheck}
            title="Everything is sent"
            message="Changes you make without a connection wait here until it returns."
          />
        }
      />
    </Page>
  );
}
