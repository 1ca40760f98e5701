// Marks a record that is still only on this device. A project also stands for its items and photos.
import { Tag } from '@/components/kit';
import { useUnsent } from '@/stores/unsent';

export function SyncMark({ id }: { id: string }) {
  const mark = useUnsent(({ marks, overdue }) => {
    const found = marks.get(id);
    return found === 'waiting' && !overdue ? undefined : found;
  });
  if (!mark) return null;
  return mark === 'attention' ? (
    <Tag label="Needs attention" tone="amber" testID="sync-mark" />
  ) : (
    <Tag label="Unsent" testID="sync-mark" />
  );
}
