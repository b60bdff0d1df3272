import { run } from './postgresSetup';

export default async function tearDown(): Promise<void> {
  await run.postgres?.remove();
}
