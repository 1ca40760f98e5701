// Tells when a phone gains or loses its network.
import NetInfo from '@react-native-community/netinfo';

// Left alone, the library probes a third party's host. This must precede its first listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (connected: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
