// Whether the server can be reached, going by the latest call or network event.
import { create } from 'zustand';

export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((state) => state.online);

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
