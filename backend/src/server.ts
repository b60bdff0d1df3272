import { startApp, type AppOptions, type RunningApp } from './app';

const LOOPBACK_URL = /^http:\/\/localhost\b/;

function greeting({ context: { settings } }: RunningApp): string {
  const lines = [
    `Turnout is running at ${settings.publicUrl}`,
    settings.smtpUrl
      ? 'Open it and enter your email address; a sign-in code is mailed to you.'
      : 'Open it and enter any email address. SMTP_URL is not set, so your sign-in code is printed here.',
  ];
  if (settings.smtpUrl && LOOPBACK_URL.test(settings.publicUrl)) {
    lines.push('PUBLIC_URL is not set, so links in emails work on this computer only.');
  }
  return `\n${lines.join('\n')}\n\n`;
}

/** Runs the app as this process: until a signal, and then to a clean stop. */
export async function serve(options: AppOptions): Promise<RunningApp> {
  const app = await startApp(options);
  const { log, settings } = app.context;

  async function shutDown(signal: string): Promise<void> {
    log.info({ signal }, 'Stopping');
    await app.stop();
    process.exit(0);
  }
  // Not `once`: npm passes on the Ctrl-C that the terminal has already sent.
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  process.on('unhandledRejection', (err) => log.error({ err }, 'A background task failed'));

  log.info({ url: app.url, engine: settings.databaseUrl ? 'server' : 'embedded' }, 'Listening');
  process.stderr.write(greeting(app));
  return app;
}
