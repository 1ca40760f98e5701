// Crash reports from phones. Bugsnag starts only with a key, and gets nothing that a user typed.
import type { Client, Event } from '@bugsnag/expo';

// Bugsnag listens to the network too, so our settings for that come first.
import './network';

/** Where Bugsnag copies a thrown value that is not an Error. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

let client: Client | null = null;

export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  if (!apiKey || client) return;
  try {
    // Importing the library already touches native modules, so a build without a key never does.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const Bugsnag: typeof import('@bugsnag/expo').default = require('@bugsnag/expo').default;
    client = Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      logger: null,
      onError: keepOnlyTheStack,
    });
  } catch {
    // The app runs the same without reports.
  }
}

export function reportCrash(error: unknown): void {
  client?.notify(error as Error);
}

/** A message may quote a client's name or a note. The class and the stack locate the fault. */
function keepOnlyTheStack(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  event.setUser(undefined, undefined, undefined);
  event.context = undefined;
  event.breadcrumbs = [];
}
