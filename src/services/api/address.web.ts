// In a browser the backend is the server that the page came from, unless a setting names another.

export function apiAddress(): string {
  return process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '') || window.location.origin;
}
