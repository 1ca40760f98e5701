// Runs a button's asynchronous work: once at a time, with its progress and failure as state.
import { useRef, useState } from 'react';

export function useTask<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result> | Result,
) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  /** Never rejects: resolves to undefined when the work failed or was already running. */
  async function run(...args: Args): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      return await work(...args);
    } catch (cause) {
      setError(cause instanceof Error ? cause.message : 'Something went wrong. Try again.');
      return undefined;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, clearError: () => setError(null) };
}
