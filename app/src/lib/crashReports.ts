import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

const NOTHING = { id: undefined };

/** Does nothing unless the build was given a Bugsnag key. */
export function startCrashReports(): void {
  const apiKey: string | undefined = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  Bugsnag.start({ apiKey, appVersion: Constants.expoConfig?.version, user: NOTHING });
}

export function setCrashReportUser(id: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(id);
}

export function reportError(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
  else console.error(error);
}
