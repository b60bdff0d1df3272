import { loadSettings } from './config/settings';
import { serve } from './server';
import { OperatorError } from './utils/operatorError';

async function main(): Promise<void> {
  await serve({ settings: loadSettings(process.env) });
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
