import axios from 'axios';

import { CONTROL_URL } from './servers';

export type TestUser = { id: string; email: string; name: string };
type NamedRecord = { id: string; name: string };

export type TestOrganization = {
  id: string;
  /** The password of every user. */
  password: string;
  facility: NamedRecord;
  admin: TestUser;
  caregivers: [TestUser, TestUser];
  /** Licensed in the facility's state. */
  clinicians: [TestUser, TestUser];
  unlicensedClinician: TestUser;
  /** `primary` is the facility's default and holds `clinicians[0]`; `backup` holds `clinicians[1]`. */
  queues: { primary: NamedRecord; backup: NamedRecord };
};

export type OrganizationOptions = {
  /** Copies the demo organization with its patients. Otherwise the organization has none. */
  demo?: boolean;
  status?: 'suspended';
};

export async function createOrganization(options: OrganizationOptions): Promise<TestOrganization> {
  const response = await axios.post<TestOrganization>(`${CONTROL_URL}/organizations`, options);
  return response.data;
}

/** As the provider would, outside the app: no open page is told. */
export async function setOrganizationStatus(
  { id }: TestOrganization,
  status: 'active' | 'suspended',
): Promise<void> {
  await axios.put(`${CONTROL_URL}/organization-status`, { organizationId: id, status });
}
