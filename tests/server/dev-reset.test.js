import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { Client } from 'pg';

import { createScratchDatabase, dropDatabase, listTableNames } from '@dev/stack/databases';

test("dev:reset keeps a database that has another program's tables", async (context) => {
  const databaseUrl = await createScratchDatabase();
  context.after(() => dropDatabase(databaseUrl));
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('create table invoices (id integer)').finally(() => client.end());

  const { stderr } = spawnSync(process.execPath, ['--import=tsx', 'dev/reset.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });

  assert.match(stderr, /has another program's tables/);
  assert.deepEqual(await listTableNames(databaseUrl), ['invoices']);
});
