import { startAppBundler } from './app-bundler';
import { requireOwnDatabase } from './database-check';
import { requireFreePorts } from './ports';
import { reportFailure } from './report-failure';

try {
  await requireOwnDatabase();
  await requireFreePorts();
  console.log('Starting Metro...');
  const bundler = startAppBundler();
  // Metro is the slowest part of a start, so it runs while the server's modules load.
  const { runDevelopmentStack } = await import('./development-stack');
  await runDevelopmentStack(bundler);
} catch (error) {
  reportFailure(error);
}
process.exit();
