import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import type { Organization, UpdateOrganizationRequest } from './schemas';

export async function getOrganization(context: RequestContext): Promise<Organization> {
  const { supportPhone, supportEmail, ...organization } = await context.db
    .selectFrom('organizations')
    .select(['id', 'name', 'plan', 'status', 'supportTier', 'emrConnected', 'ssoProviderId'])
    .select(['supportPhone', 'supportEmail', 'idleLockMinutes'])
    .where('id', '=', context.orgId)
    .executeTakeFirstOrThrow();
  return {
    ...organization,
    supportContact: { phone: supportPhone, email: supportEmail },
    vitalThresholds: context.organization.vitalThresholds,
  };
}

export async function updateOrganization(
  context: RequestContext,
  changes: UpdateOrganizationRequest,
): Promise<Organization> {
  await context.db.updateTable('organizations').set(changes).where('id', '=', context.orgId).execute();
  await insertAuditEvent(context, { action: 'organization.update', entityId: context.orgId });
  return getOrganization(context);
}
