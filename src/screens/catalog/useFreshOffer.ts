// Fetches prices, stock and the delivery fee whenever a screen that shows them comes into view.
import { useFocusEffect } from '@react-navigation/native';

import { refreshOffer } from '@/stores/checkout';

function refresh() {
  void refreshOffer();
}

export const useFreshOffer = () => useFocusEffect(refresh);
