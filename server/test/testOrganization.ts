import {
  insertFacility,
  insertOrganization,
  insertUser,
  type FacilityFields,
  type FacilityRecord,
  type OrganizationFields,
  type UserFields,
  type UserRecord,
} from '../dev/records';
import { createSession } from '../src/auth/sessions';
import type { OrganizationContext } from '../src/context';
import { runInOrganization } from '../src/database/transaction';
import { createApiClient, type ApiClient } from './apiClient';
import type { TestServer } from './testServer';

/** A signed-in user and their API client. */
export type TestUser = UserRecord & ApiClient & { token: string };

export interface TestOrganization {
  orgId: string;
  /** In Ohio. The caregiver and the clinician belong to it. */
  facility: FacilityRecord;
  admin: TestUser;
  caregiver: TestUser;
  /** Licensed in Ohio, and offline. */
  clinician: TestUser;
  addFacility: (fields?: FacilityFields) => Promise<FacilityRecord>;
  addUser: (fields: UserFields) => Promise<TestUser>;
  /** Runs `work` under the organization's row-level security. */
  run: <Result>(work: (context: OrganizationContext) => Promise<Result>) => Promise<Result>;
}

export async function createTestOrganization(
  server: TestServer,
  fields: OrganizationFields = {},
): Promise<TestOrganization> {
  const { orgId, facility } = await insertOrganization(server.context, fields, async (context) => ({
    orgId: context.orgId,
    facility: await insertFacility(context),
  }));
  const run: TestOrganization['run'] = (work) => runInOrganization(server.context, orgId, work);
  const addUser = (userFields: UserFields) =>
    run(async (context) => {
      const user = await insertUser(context, userFields);
      const token = await createSession(context, user.id);
      return { ...user, ...createApiClient(server.url, token), token };
    });

  const facilityIds = [facility.id];
  return {
    orgId,
    facility,
    admin: await addUser({ role: 'admin', name: 'Alex Morgan' }),
    caregiver: await addUser({ role: 'caregiver', name: 'Dana Ruiz', credential: 'RN', facilityIds }),
    clinician: await addUser({
      role: 'clinician',
      name: 'Priya Nair',
      credential: 'NP',
      facilityIds,
      licensedStates: ['OH'],
    }),
    addFacility: (facilityFields) => run((context) => insertFacility(context, facilityFields)),
    addUser,
    run,
  };
}
