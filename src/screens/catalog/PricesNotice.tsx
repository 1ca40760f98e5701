// Says how old the shown prices are when the device is offline or the last refresh failed.
import { Notice } from '@/components/kit';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useCatalog } from '@/stores/catalog';
import { refreshOffer } from '@/stores/checkout';
import { useOnline } from '@/stores/connection';
import { formatMoment } from '@/utils/dates';

export function PricesNotice() {
  const online = useOnline();
  const failed = useCatalog((state) => state.failed);
  const fetchedAt = useCatalog((state) => state.fetchedAt);
  const asOf = fetchedAt ? `prices as of ${formatMoment(fetchedAt)}` : undefined;

  if (!online) return <OfflineNotice detail={asOf} />;
  if (!failed || !asOf) return null;
  return (
    <Notice
      tone="amber"
      message={`The catalog could not be refreshed. These are the ${asOf}.`}
      action={{ label: 'Try again', onPress: refreshOffer }}
    />
  );
}
