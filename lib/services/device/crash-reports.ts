import type { CrashReports } from '../types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Copies the class name and stack frames of `error`, without its message, which may quote mail. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.trimStart().startsWith('at '));
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...frames].join('\n');
  return redacted;
}

export function createCrashReports({ hasFirebase }: { hasFirebase: boolean }): CrashReports {
  if (!hasFirebase) return { recordError: () => undefined };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import in a build without Firebase
  const sdk: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();

  // getCrashlytics() installs a handler that would upload the message of an uncaught error.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => sdk.recordError(crashlytics, redactError(error)) };
}
