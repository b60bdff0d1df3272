import path from 'node:path';
import { loadSettings, withListeningPort } from '../config/settings';

test('with nothing set, the server listens on this computer only', () => {
  expect(loadSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://localhost:3000',
    dataDir: path.resolve('data'),
    trustProxy: 0,
    rateLimitFactor: 1,
  });
});

test('blank settings count as unset, and a pasted address is tidied', () => {
  expect(
    loadSettings({ SMTP_URL: '', TRUST_PROXY: 'off', PUBLIC_URL: ' https://Team.example.org/ ' }),
  ).toMatchObject({ smtpUrl: undefined, trustProxy: 0, publicUrl: 'https://team.example.org' });
});

test('the default public address follows a port that the system picked', () => {
  expect(withListeningPort(loadSettings({ PORT: '0' }), 4711).publicUrl).toBe(
    'http://localhost:4711',
  );
  const behindProxy = loadSettings({ PORT: '0', PUBLIC_URL: 'https://team.example.org' });
  expect(withListeningPort(behindProxy, 4711).publicUrl).toBe('https://team.example.org');
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'team.example.org' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.org/team' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/turnout' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example.org:25', MAIL_FROM: 'a@example.org' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://mail.example.org' }],
  ['MAIL_FROM', { MAIL_FROM: 'Turnout' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['RATE_LIMIT_FACTOR', { RATE_LIMIT_FACTOR: '0' }],
  ['ANDROID_CERT_SHA256', { ANDROID_PACKAGE: 'org.example.turnout' }],
])('a bad %s stops the start and is named: %j', (name, env) => {
  expect(() => loadSettings(env)).toThrow(new RegExp(`^${name} must`));
});

test('a refused setting is not repeated, since it may hold a password', () => {
  expect(() => loadSettings({ DATABASE_URL: 'mysql://me:hunter2@localhost' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});
