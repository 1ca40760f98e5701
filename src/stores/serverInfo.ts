// What the server says about itself: its mode, the stand-in code and cards, the delivery fee.
import type { ServerInfo } from '@core/records/auth';
import { create } from 'zustand';

import { api } from '@/services/api';

/** `info` is null until the server has answered once. */
export const useServerInfo = create<{ info: ServerInfo | null }>(() => ({ info: null }));

export async function refreshServerInfo(): Promise<void> {
  useServerInfo.setState({ info: (await api.get<ServerInfo>('/config')).data });
}
