// Fetches the supplier's status changes while a screen that shows them is in view.
import { UNDER_WAY } from '@core/orders';
import { useFocusEffect } from '@react-navigation/native';
import { AppState } from 'react-native';

import { syncNow, useRecords } from '@/stores/records';

const CHECK_EVERY_MS = 10_000;

/** Orders show from the device's copy, so a failed check has nothing to say. */
export const checkOrders = () => syncNow().catch(() => {});

function followOrders() {
  void checkOrders();
  const timer = setInterval(() => {
    const orders = [...useRecords.getState().orders.values()];
    const waiting = orders.some(({ status }) => UNDER_WAY.includes(status));
    if (waiting && AppState.currentState === 'active') void checkOrders();
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

export const useOrderUpdates = () => useFocusEffect(followOrders);
