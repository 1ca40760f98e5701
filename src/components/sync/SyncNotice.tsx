// The Workshop's banner for changes that wait or were refused. It shows nothing when all is sent.
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Notice } from '@/components/kit';
import { useUnsent } from '@/stores/unsent';

/** `onOpen` leads to the Unsent screen. */
export function SyncNotice({ onOpen }: { onOpen: () => void }) {
  const refused = useUnsent(({ entries }) => entries.filter((entry) => entry.refusal).length);
  const waiting = useUnsent(({ entries, overdue }) => (overdue ? entries.length : 0));

  if (refused > 0) {
    return (
      <Notice
        tone="amber"
        message={refused === 1 ? '1 change needs attention.' : `${refused} changes need attention.`}
        action={{ label: 'Review', onPress: onOpen }}
        testID="sync-notice"
      />
    );
  }
  if (waiting === 0) return null;
  return (
    <Notice
      icon={CloudUpload}
      message={`${waiting === 1 ? '1 change is' : `${waiting} changes are`} saved on this device, waiting to be sent.`}
      action={{ label: 'See unsent changes', onPress: onOpen }}
      testID="sync-notice"
    />
  );
}
