// @bugsnag/expo runs only on phones, and importing it crashes a page.

export function startCrashReports(): void {}

export function setCrashReportUser(_id: string | undefined): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
