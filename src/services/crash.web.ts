// A browser sends no crash reports: the error goes to its console.

export function startCrashReports(): void {}

export function reportCrash(error: unknown): void {
  console.error(error);
}
