// Crash reports through the real Bugsnag client, with only its delivery replaced.
const mockSent = [];

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload, done) => (mockSent.push(JSON.stringify(payload)), done()),
  sendSession: (payload) => mockSent.push(JSON.stringify(payload)),
}));

function launch(key) {
  jest.resetModules();
  mockSent.length = 0;
  process.env.EXPO_PUBLIC_BUGSNAG_KEY = key;
  const crash = require('../crash');
  crash.startCrashReports();
  return crash;
}

const delivery = () => new Promise((resolve) => setTimeout(resolve, 20));

test('without a key nothing starts and nothing is sent', async () => {
  launch('').reportCrash(new Error('boom'));
  await delivery();
  expect(require('@bugsnag/expo').isStarted()).toBe(false);
  expect(mockSent).toEqual([]);
});

test('with a key a report has the class and the stack, and nothing a user typed', async () => {
  const { reportCrash } = launch('0123456789abcdef0123456789abcdef');
  reportCrash(new TypeError('No price for Mrs Kowalska', { cause: { client: 'Kowalska' } }));
  reportCrash({ client: 'Kowalska' });
  await delivery();

  expect(mockSent).toHaveLength(2);
  const [exception] = JSON.parse(mockSent[0]).events[0].exceptions;
  expect(exception.errorClass).toBe('TypeError');
  expect(exception.stacktrace.length).toBeGreaterThan(0);
  expect(mockSent.join()).not.toContain('Kowalska');
});

test('the network library is told not to probe a third party before anything listens to it', () => {
  launch('');
  const [settings] = require('@react-native-community/netinfo').configure.mock.calls[0];
  expect(settings.reachabilityShouldRun()).toBe(false);
});
