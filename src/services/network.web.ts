// Tells when a browser gains or loses its network.

export function watchNetwork(listener: (connected: boolean) => void): void {
  window.addEventListener('online', () => listener(true));
  window.addEventListener('offline', () => listener(false));
}
