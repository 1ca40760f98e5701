// What the server says about itself: its mode, the stand-in code and cards, the delivery fee.
import { create } from 'zustand';

import { api } from '@/services/api';

type Info = {
  mode: 'local' | 'lan' | 'production';
  signInCode: string | null;
  testCards: boolean;
  paymentsAvailable: boolean;
  deliveryMinor: number;
};

/** `info` is null until the server has answered once. */
export const useServerInfo = create<{ info: Info | null }>(() => ({ info: null }));

export async function refreshServerInfo(): Promise<void> {
  useServerInfo.setState({ info: (await api.get<Info>('/config')).data });
}
