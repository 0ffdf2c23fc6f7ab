import type { VitalThresholds } from '@tendline/clinical-rules';
import type { Expression, Kysely, Transaction } from 'kysely';
import type { Logger } from 'pino';
import type { LoginLimiter } from './auth/loginLimiter';
import type { Clock } from './clock';
import type { Config } from './config';
import type { DB, OrganizationStatus, UserRole } from './database/types.generated';
import type { DomainEvents } from './events';
import type { PushProviders } from './push/provider';

export interface BaseContext {
  config: Config;
  logger: Logger;
  clock: Clock;
  events: DomainEvents;
  pushProviders: PushProviders;
}

/** The running server. Sign-in and background work get it; authenticated handlers never do. */
export interface ServerContext extends BaseContext {
  /** Bypasses row-level security. Use it only to find the organization that some work belongs to. */
  systemDb: Kysely<DB>;
  loginLimiter: LoginLimiter;
}

export type AfterCommitCallback = () => unknown;

export interface TransactionContext extends BaseContext {
  db: Transaction<DB>;
  /** Callbacks run in order and are awaited before the response. A failure is logged, not thrown. */
  afterCommit(callback: AfterCommitCallback): void;
}

/** A transaction that row-level security restricts to one organization. */
export interface OrganizationContext extends TransactionContext {
  orgId: string;
}

export interface SessionUser {
  id: string;
  name: string;
  credential: string | null;
  role: UserRole;
  facilityIds: string[];
}

export interface RequestContext extends OrganizationContext {
  user: SessionUser;
  session: { id: string; expiresAt: string };
  organization: { status: OrganizationStatus; vitalThresholds: VitalThresholds };
}

/** What building a user's query takes: a RequestContext, or the parameters of a precompiled query. */
export interface QueryContext {
  db: Kysely<DB>;
  user: { role: UserRole; id: string | Expression<string>; facilityIds: string[] | Expression<string[]> };
}
