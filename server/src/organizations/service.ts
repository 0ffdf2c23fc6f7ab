import type { RequestContext } from '../context';
import type { Organization } from './schemas';

export async function getOrganization(context: RequestContext): Promise<Organization> {
  const { supportPhone, supportEmail, ...organization } = await context.db
    .selectFrom('organizations')
    .select(['id', 'name', 'plan', 'status', 'supportTier', 'emrConnected', 'ssoProviderId'])
    .select(['supportPhone', 'supportEmail'])
    .where('id', '=', context.orgId)
    .executeTakeFirstOrThrow();
  return {
    ...organization,
    supportContact: { phone: supportPhone, email: supportEmail },
    vitalThresholds: context.organization.vitalThresholds,
  };
}
