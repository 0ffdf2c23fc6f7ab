import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { precompileQuery, type GetParameter } from './precompiledQuery';

const server = await startTestServer();
afterAll(() => server.stop());

test("runs each call with that call's values", async () => {
  const loadSum = precompileQuery((db, getParameter: GetParameter<{ addend: number }>) =>
    db.selectNoFrom(sql<number>`${getParameter('addend')}::int + ${10}::int`.as('sum')),
  );
  await loadSum(server.context.systemDb, { addend: 1 });

  expect(await loadSum(server.context.systemDb, { addend: 2 })).toEqual([{ sum: 12 }]);
});
