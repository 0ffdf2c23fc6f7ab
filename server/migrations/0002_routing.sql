-- Queues

create table call_queues (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  escalation jsonb not null default '[]',
  -- Null means always open.
  hours jsonb,
  fallback_phone text,
  revision integer not null default 1,
  request_hash bytea,
  unique (org_id, id)
);
call enable_tenant_isolation('call_queues', 'select, insert, update');

create table call_queue_members (
  org_id uuid not null,
  queue_id uuid not null,
  user_id uuid not null,
  primary key (queue_id, user_id),
  foreign key (org_id, queue_id) references call_queues (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on call_queue_members (user_id);
call enable_tenant_isolation('call_queue_members', 'select, insert, delete');

alter table facilities
  add default_queue_id uuid,
  add foreign key (org_id, default_queue_id) references call_queues (org_id, id);

-- The later of the last call's end and becoming available.
alter table users add idle_since timestamptz not null default now();

-- Call requests

create type call_direction as enum ('site_to_clinician', 'clinician_to_site');
create type call_urgency as enum ('routine', 'urgent', 'emergent');
create type call_status as enum ('queued', 'ringing', 'accepted', 'in_call', 'completed', 'missed', 'cancelled');

create table call_requests (
  id uuid primary key,
  org_id uuid not null,
  direction call_direction not null,
  urgency call_urgency not null,
  reason text not null,
  patient_id uuid,
  facility_id uuid not null,
  requester_id uuid not null,
  original_queue_id uuid,
  fallback_phone text,
  request_hash bytea,
  -- The routing state, as src/routing/callState.ts declares it.
  phase jsonb not null,
  route jsonb not null,
  accepted_by uuid,
  created_at timestamptz not null,
  accepted_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  -- Derived from the routing state on every write, for queries and constraints.
  status call_status not null,
  current_queue_id uuid,
  offered_to uuid,
  occupied_user_ids uuid[] not null,
  is_waiting boolean not null,
  -- Open, or missed and not yet acknowledged.
  is_active boolean not null,
  next_deadline_at timestamptz,
  unique (org_id, id),
  -- Deferred, because one decision can move a clinician's offer between rows in either order.
  constraint call_requests_one_offer_key unique (offered_to) deferrable initially deferred,
  foreign key (org_id, patient_id) references patients (org_id, id),
  foreign key (org_id, facility_id) references facilities (org_id, id),
  foreign key (org_id, requester_id) references users (org_id, id),
  foreign key (org_id, accepted_by) references users (org_id, id),
  foreign key (org_id, original_queue_id) references call_queues (org_id, id),
  check (direction = 'clinician_to_site' or num_nonnulls(patient_id, original_queue_id) = 2),
  -- No request can be left waiting for nothing.
  check (next_deadline_at is not null or ended_at is not null or status = 'in_call')
);
create unique index on call_requests (patient_id) where ended_at is null and direction = 'site_to_clinician';
create index on call_requests (org_id) where ended_at is null;
create index on call_requests (org_id) where is_active;
create index on call_requests (next_deadline_at) where next_deadline_at is not null;
create index on call_requests (org_id, created_at, id);
create index on call_requests (facility_id, created_at, id);
create index on call_requests (patient_id, created_at, id);
call enable_tenant_isolation('call_requests', 'select, insert, update');

alter table encounters
  add call_request_id uuid unique,
  add foreign key (org_id, call_request_id) references call_requests (org_id, id);

-- The timeline, which is also the record of offers. user_id and queue_id have no foreign key: one request
-- to a large queue writes hundreds of rows before anybody's phone rings.
create table call_events (
  id bigint generated always as identity primary key,
  org_id uuid not null,
  call_request_id uuid not null,
  type text not null,
  at timestamptz not null,
  user_id uuid,
  queue_id uuid,
  phone text,
  reason text,
  foreign key (org_id, call_request_id) references call_requests (org_id, id)
);
create index on call_events (call_request_id);
create index on call_events (user_id, call_request_id) where type <> 'skipped';
call enable_tenant_isolation('call_events', 'select, insert');

-- Presence

-- The process that holds a socket keeps extending expires_at, so the rows of a killed process expire.
-- session_id has no foreign key: the row must outlive a sign-out until its room has been left.
create table socket_connections (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  session_id uuid not null,
  expires_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on socket_connections (user_id);
call enable_tenant_isolation('socket_connections', 'select, insert, delete');

create table room_peers (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  call_request_id uuid not null,
  user_id uuid not null,
  connection_id uuid not null unique,
  unique (call_request_id, user_id),
  foreign key (org_id, call_request_id) references call_requests (org_id, id),
  foreign key (org_id, connection_id) references socket_connections (org_id, id)
);
call enable_tenant_isolation('room_peers', 'select, insert, delete');

-- The columns are those that @socket.io/postgres-adapter requires for messages too large for NOTIFY.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

-- Notifications and push

create type notification_type as enum ('request_missed', 'request_escalated', 'offer_missed', 'site_call_missed');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  type notification_type not null,
  call_request_id uuid not null,
  created_at timestamptz not null,
  read_at timestamptz,
  -- A request that escalates again, or rings the same clinician again, renews its notification.
  unique (call_request_id, user_id, type),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, call_request_id) references call_requests (org_id, id)
);
create index on notifications (user_id, created_at, id);
create index on notifications (user_id) where read_at is null;
call enable_tenant_isolation('notifications', 'select, insert, update');

create table push_tokens (
  session_id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  platform text not null check (platform in ('ios', 'android')),
  token text not null,
  foreign key (org_id, session_id) references sessions (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on push_tokens (user_id);
create index on push_tokens using hash (token);
call enable_tenant_isolation('push_tokens', 'select, insert, update, delete');
