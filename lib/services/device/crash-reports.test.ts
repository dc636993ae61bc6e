import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReports } from './crash-reports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const MAIL_ERROR = new TypeError('Cannot read "Your code is 058213.\n at sam@example.com"');
const firebaseHandler = jest.fn();
const setGlobalHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(ErrorUtils, { getGlobalHandler: () => firebaseHandler, setGlobalHandler });
});

function serializeError(error: Error | undefined): string {
  return `${error?.message}\n${error?.stack}`;
}

test('without Firebase, Crashlytics is never started', () => {
  createCrashReports({ hasFirebase: false }).recordError(MAIL_ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report keeps the error class and the stack frames', () => {
  createCrashReports({ hasFirebase: true }).recordError(MAIL_ERROR);

  expect(jest.mocked(recordError).mock.lastCall?.[1].stack).toMatch(
    /^TypeError\n.*crash-reports\.test/,
  );
});

test('a report omits the error message', () => {
  createCrashReports({ hasFirebase: true }).recordError(MAIL_ERROR);

  const report = serializeError(jest.mocked(recordError).mock.lastCall?.[1]);
  expect(report).not.toMatch(/058213|sam@example|undefined/);
});

test('an uncaught error reaches the Crashlytics handler without its message', () => {
  createCrashReports({ hasFirebase: true });

  setGlobalHandler.mock.lastCall[0](MAIL_ERROR, true);

  expect(serializeError(firebaseHandler.mock.lastCall[0])).not.toMatch(/058213|sam@example/);
});
