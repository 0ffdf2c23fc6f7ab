import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { OrganizationContext } from '../context';

const server = await startTestServer();
afterAll(() => server.stop());

function renameFacility({ db }: OrganizationContext) {
  return db.updateTable('facilities').set({ name: 'Renamed' }).execute();
}

async function getFacilityName(facilityId: string): Promise<string> {
  const facility = await server.context.systemDb
    .selectFrom('facilities')
    .select('name')
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  return facility.name;
}

test('an after-commit callback sees the write from another connection', async () => {
  const { facility, run } = await createTestOrganization(server);
  let observedName;

  await run((context) => {
    context.afterCommit(async () => (observedName = await getFacilityName(facility.id)));
    return renameFacility(context);
  });

  expect(observedName).toBe('Renamed');
});

test('an error rolls the write back and skips the after-commit callbacks', async () => {
  const { facility, run } = await createTestOrganization(server);
  const callback = vi.fn();

  const work = run(async (context) => {
    context.afterCommit(callback);
    await renameFacility(context);
    throw new Error('Expected failure');
  });

  await expect(work).rejects.toThrow('Expected failure');
  expect(await getFacilityName(facility.id)).toBe(facility.name);
  expect(callback).not.toHaveBeenCalled();
});

test('a failing after-commit callback does not fail the committed work', async () => {
  const { run } = await createTestOrganization(server);
  const laterCallback = vi.fn();

  await run((context) => {
    context.afterCommit(() => Promise.reject(new Error('Expected failure')));
    context.afterCommit(laterCallback);
    return renameFacility(context);
  });

  expect(laterCallback).toHaveBeenCalledOnce();
});

test('a transaction whose failed statement was caught is not reported as committed', async () => {
  const { run } = await createTestOrganization(server);

  const work = run(({ db }) => Promise.allSettled([sql`select 1 / 0`.execute(db)]));

  await expect(work).rejects.toThrow('command=ROLLBACK');
});

test('the server keeps answering after a connection is terminated inside a transaction', async () => {
  const { caregiver, run } = await createTestOrganization(server);

  const work = run(async ({ db }) => {
    await sql`reset role`.execute(db);
    await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
  });

  await expect(work).rejects.toThrow();
  expect(await caregiver.get('/users/me')).toMatchObject({ id: caregiver.id });
});
