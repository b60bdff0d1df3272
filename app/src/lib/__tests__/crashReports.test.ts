import { reportError, setCrashReportUser, startCrashReports } from '../crashReports';

const mockSent: unknown[] = [];

// The real notifier, with only its delivery replaced.
jest.unmock('@bugsnag/expo');
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload: unknown, done: () => void) => (mockSent.push(payload), done()),
  sendSession: (payload: unknown) => mockSent.push(payload),
}));

test('a crash report names the user by id alone, and holds no log lines or addresses', async () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';
  jest.spyOn(console, 'log').mockImplementation(() => {});
  startCrashReports();
  setCrashReportUser('user-1');
  console.log('ana@example.org replied');
  reportError(new Error('Boom'));
  await new Promise((resolve) => setImmediate(resolve));

  expect(mockSent).toHaveLength(1);
  const [event] = JSON.parse(JSON.stringify(mockSent[0])).events;
  expect(event.exceptions[0].errorMessage).toBe('Boom');
  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.breadcrumbs).toEqual([]);
  expect(event.device.id).toBeUndefined();
});
