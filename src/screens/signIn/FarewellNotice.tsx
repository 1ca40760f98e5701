// Says why the last session ended.
import { Notice } from '@/components/kit';
import type { Farewell } from '@/stores/session';
import { formatMoment } from '@/utils/dates';

export function FarewellNotice({ farewell }: { farewell: Farewell }) {
  switch (farewell.reason) {
    case 'expired':
      return (
        <Notice
          tone="amber"
          title="Your session has ended"
          message={
            farewell.hasUnsent
              ? 'Your unsent changes are safe on this device. Sign in again to send them.'
              : 'Sign in again to carry on.'
          }
          testID="session-ended"
        />
      );
    case 'deletion_requested':
      return (
        <Notice
          tone="green"
          title="Deletion request pending"
          message={
            `Requested ${formatMoment(farewell.request.requestedAt)}. This device is cleared, ` +
            'and your profile, projects and photos leave the server within a day.'
          }
          testID="deletion-pending"
        />
      );
    case 'deleted_elsewhere':
      return (
        <Notice
          title="This account was deleted"
          message="Its data has been removed from this device."
          testID="account-deleted"
        />
      );
    default:
      return null;
  }
}
