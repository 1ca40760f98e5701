// Key-value storage on a phone: AsyncStorage, with long texts cut to fit Android's 2 MB row.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { StorageError, type Disk } from './types';

/** At three bytes a character, a piece stays under the row limit. */
const PIECE_LENGTH = 500_000;
/** Starts the text "#3" of a key held in three pieces, and ends the pieces' keys: "key#0". */
const PIECES = '#';

export const disk: Disk = {
  async get(key) {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : joined(key, text);
  },

  async entries(prefix) {
    const keys = (await keysUnder(prefix)).filter((key) => !key.includes(PIECES));
    const found: [string, string][] = [];
    for (const [key, text] of keys.length > 0 ? await AsyncStorage.multiGet(keys) : []) {
      if (text) found.push([key, text.startsWith(PIECES) ? await joined(key, text) : text]);
    }
    return found;
  },

  async write(changes) {
    const rows = changes.flatMap(([key, text]) => (text === null ? [] : rowsOf(key, text)));
    const removed = changes.filter(([, text]) => text === null).map(([key]) => key);
    try {
      if (rows.length > 0) await AsyncStorage.multiSet(rows);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    } catch (error) {
      throw new StorageError(error);
    }
  },

  async clear(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  // A phone runs one copy of the app.
  exclusive: (_name, task) => task(),
  watch: () => () => {},
};

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function rowsOf(key: string, text: string): [string, string][] {
  if (text.length <= PIECE_LENGTH) return [[key, text]];
  const rows: [string, string][] = [];
  for (let start = 0; start < text.length;) {
    // Half a surrogate pair would not survive the trip through UTF-8.
    const splitsPair = (text.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PIECE_LENGTH + (splitsPair ? 1 : 0);
    rows.push([key + PIECES + rows.length, text.slice(start, end)]);
    start = end;
  }
  return [...rows, [key, PIECES + rows.length]];
}

async function joined(key: string, text: string): Promise<string> {
  if (!text.startsWith(PIECES)) return text;
  const keys = Array.from({ length: Number(text.slice(1)) }, (_, index) => key + PIECES + index);
  return (await AsyncStorage.multiGet(keys)).map(([, piece]) => piece).join('');
}
