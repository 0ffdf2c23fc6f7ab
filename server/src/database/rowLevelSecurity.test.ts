import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createOrganizationWithPatient } from '../../test/builders';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import { runInSession } from '../auth/sessions';

const server = await startTestServer();
afterAll(() => server.stop());

const INSUFFICIENT_PRIVILEGE = { code: '42501' };
const FOREIGN_KEY_VIOLATION = { code: '23503' };

const { rows: tables } = await sql<{
  name: string;
  hasOrgId: boolean;
  isIsolated: boolean;
  isGranted: boolean;
}>`
  select
    relname as name,
    exists (select from pg_attribute where attrelid = pg_class.oid and attname = 'org_id') as has_org_id,
    relrowsecurity and array(select polname::text from pg_policy where polrelid = pg_class.oid) = '{tenant_isolation}'
      as is_isolated,
    has_table_privilege('tendline_app', oid, 'select, insert, update, delete') as is_granted
  from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
`.execute(server.context.systemDb);

test('every table with an org_id column has the tenant policy', () => {
  const tenantTables = tables.filter((table) => table.hasOrgId);

  expect(tenantTables.map((table) => table.name)).toContain('patients');
  expect(tenantTables.filter((table) => !table.isIsolated)).toEqual([]);
});

test('the request role can use no table that lacks the tenant policy', () => {
  expect(tables.filter((table) => table.isGranted && !table.isIsolated)).toEqual([]);
});

test('every foreign key between tenant tables includes org_id', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and confrelid <> 'organizations'::regclass
      and pg_get_constraintdef(oid) not like 'FOREIGN KEY (org_id, %'
  `.execute(server.context.systemDb);

  expect(rows).toEqual([]);
});

test("an unfiltered query in a session returns only the user's organization", async () => {
  await createOrganizationWithPatient(server);
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  const rows = await runInSession(server.context, caregiver.token, ({ db }) =>
    db.selectFrom('patients').select('id').execute(),
  );

  expect(rows).toEqual([{ id: patient.id }]);
});

test('an unfiltered update in background work changes no other organization', async () => {
  await createOrganizationWithPatient(server);
  const { run } = await createTestOrganization(server);

  const result = await run(({ db }) =>
    db.updateTable('patients').set({ room: '1' }).executeTakeFirstOrThrow(),
  );

  expect(result.numUpdatedRows).toBe(0n);
});

test('a row cannot be moved to another organization', async () => {
  const other = await createTestOrganization(server);
  const { run } = await createTestOrganization(server);

  const update = run(({ db }) => db.updateTable('facilities').set({ orgId: other.orgId }).execute());

  await expect(update).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE);
});

test("a row cannot refer to another organization's row", async () => {
  const other = await createTestOrganization(server);
  const { run } = await createOrganizationWithPatient(server);

  const update = run(({ db }) => db.updateTable('patients').set({ facilityId: other.facility.id }).execute());

  await expect(update).rejects.toMatchObject(FOREIGN_KEY_VIOLATION);
});

test('the request role sees no rows while no organization is set', async () => {
  await createOrganizationWithPatient(server);

  const rows = await server.context.systemDb.transaction().execute(async (db) => {
    await sql`set local role tendline_app`.execute(db);
    return db.selectFrom('patients').select('id').execute();
  });

  expect(rows).toEqual([]);
});

test('concurrent requests of two organizations never see each other on shared connections', async () => {
  const organizations = [
    await createOrganizationWithPatient(server),
    await createOrganizationWithPatient(server),
  ];
  const callers = Array.from({ length: 20 }, () => organizations).flat();

  const pages = await Promise.all(callers.map(({ admin }) => admin.get('/patients')));

  expect(pages).toMatchObject(callers.map(({ patient }) => ({ items: [{ id: patient.id }] })));
});

test.each(['patients', 'vitalReadings', 'encounters'] as const)(
  'the request role cannot delete %s',
  async (table) => {
    const { run } = await createTestOrganization(server);

    await expect(run(({ db }) => db.deleteFrom(table).execute())).rejects.toMatchObject(
      INSUFFICIENT_PRIVILEGE,
    );
  },
);
