import Bugsnag, { type Event } from '@bugsnag/expo';

let userId: string | undefined;

/** Leaves the user's id as the only thing that says who it was. */
function anonymize(event: Event): void {
  event.setUser(userId);
  delete event.device.id;
}

/** Does nothing unless the build was given a Bugsnag key. */
export function startCrashReports(): void {
  const apiKey: string | undefined = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would carry log lines and the addresses of requests, which hold reply tokens.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: anonymize,
  });
}

export function setCrashReportUser(id: string | undefined): void {
  userId = id;
}

export function reportError(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
  else console.error(error);
}
