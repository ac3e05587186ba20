import { readCatalogue } from './catalogue';
import { verifyCatalogueIfReachable } from './chain/catalogue-check';
import type { Clock, ServerContext } from './context';
import { connectDatabase } from './database/client';
import { migrateDatabase } from './database/migrate';
import type { StopFunction } from './feature';
import { features } from './features/feature-list';
import { createHttpApp } from './http/http-app';
import { enqueueJob, startJobRunner, type JobHandlers } from './jobs';
import { createLogger } from './logger';
import { runIndependently } from './run-independently';
import type { Settings } from './settings';

type ServerParts = {
  settings: Settings;
  clock: Clock;
  /** The exported web app. Without it the server answers API routes only. */
  webDirectory?: string;
};

type RunningServer = { url: string; context: ServerContext; stop: StopFunction };

/** Does all timed work that is due by the clock. One feature's failure does not skip the others. */
export function runDueWork(context: ServerContext): Promise<void> {
  return runIndependently(features, (feature) => feature.runDueWork?.(context));
}

export async function startServer({
  settings,
  clock,
  webDirectory,
}: ServerParts): Promise<RunningServer> {
  const catalogue = await readCatalogue(settings.cataloguePath);
  const logger = createLogger(settings.logLevel);
  const database = connectDatabase(settings.databaseUrl, settings.databasePoolSize, logger);
  const context: ServerContext = { settings, catalogue, database, clock, logger };

  const stopFunctions: StopFunction[] = [() => database.$client.end()];
  async function stop(): Promise<void> {
    for (const stopPart of stopFunctions.splice(0).reverse()) await stopPart();
  }

  try {
    await verifyCatalogueIfReachable(context);
    await migrateDatabase(database);
    const jobHandlers: JobHandlers = Object.assign({}, ...features.map((feature) => feature.jobs));
    stopFunctions.push(await startJobRunner(context, { ...jobHandlers, runDueWork }));
    // Catches up after downtime without waiting for the next minute.
    await enqueueJob(database, 'runDueWork', {}, { jobKey: 'runDueWork' });
    for (const feature of features) {
      if (feature.start) stopFunctions.push(await feature.start(context));
    }
    const app = await createHttpApp(context, features, webDirectory);
    stopFunctions.push(() => app.close());
    return { url: await app.listen({ host: settings.host, port: settings.port }), context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
