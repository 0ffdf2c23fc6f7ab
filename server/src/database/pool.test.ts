import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases';
import { createLogger } from '../logger';
import { createPool } from './pool';

test('a connection has JIT compilation off', async () => {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url, 1, createLogger('error'));
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });

  expect((await pool.query('show jit')).rows).toEqual([{ jit: 'off' }]);
});
