// Keeps the sign-in in a browser, which has no keychain, in the origin's localStorage.
import type { tokenVault as phoneVault } from './token';

const KEY = 'workshop-sign-in';

export const tokenVault: typeof phoneVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
  watch(listener) {
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) listener();
    });
  },
};
