-- Owners and superusers bypass row-level security, so every request switches to this role.
-- Roles belong to the cluster: another database may have created it, possibly at this moment.
do $$
begin
  if not exists (select from pg_roles where rolname = 'tendline_app') then
    create role tendline_app nologin;
  end if;
exception when duplicate_object or unique_violation then
  null;
end $$;

do $$
begin
  if not (select rolsuper from pg_roles where rolname = current_user) then
    grant tendline_app to current_user;
  end if;
end $$;

create function current_org_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('app.org_id', true), '')::uuid;

-- Call this for every table that has an org_id column. `privileges` is the list of a GRANT statement.
create procedure enable_tenant_isolation(table_name regclass, privileges text)
language plpgsql as $$
begin
  execute format('alter table %s alter column org_id set default current_org_id()', table_name);
  execute format('alter table %s enable row level security', table_name);
  execute format('create policy tenant_isolation on %s using (org_id = (select current_org_id()))', table_name);
  execute format('grant %s on %s to tendline_app', privileges, table_name);
end $$;

create function reject_change() returns trigger
language plpgsql as $$
begin
  raise exception '% on % is not allowed: the row is immutable', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

-- Organizations and facilities

create type organization_plan as enum ('standard', 'turnkey');
create type organization_status as enum ('active', 'suspended');
create type support_tier as enum ('business', '24x7');

create table organizations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  plan organization_plan not null default 'standard',
  status organization_status not null default 'active',
  support_tier support_tier not null default 'business',
  emr_connected boolean not null default false,
  sso_provider_id text,
  support_phone text,
  support_email text,
  -- Null selects the defaults of the clinical rules package.
  vital_thresholds jsonb
);
alter table organizations enable row level security;
create policy tenant_isolation on organizations using (id = (select current_org_id()));
grant select on organizations to tendline_app;

create type facility_type as enum (
  'snf', 'assisted', 'independent', 'home_health', 'hospice', 'palliative', 'hospital', 'clinic', 'pharmacy'
);

create table facilities (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  type facility_type not null,
  timezone text not null,
  state text not null check (state ~ '^[A-Z]{2}$'),
  phone text,
  units text[] not null default '{}',
  unique (org_id, id)
);
call enable_tenant_isolation('facilities', 'select, insert, update');

-- Users and sessions

create type user_role as enum ('caregiver', 'clinician', 'admin');
create type availability as enum ('available', 'busy', 'offline');
create type unit_system as enum ('us', 'metric');

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  email text not null unique check (email = lower(email)),
  password_hash text not null,
  role user_role not null,
  credential text,
  npi text check (npi ~ '^[0-9]{10}$'),
  phone text,
  availability availability not null default 'offline',
  active boolean not null default true,
  unit_system unit_system not null default 'us',
  unique (org_id, id)
);
call enable_tenant_isolation('users', 'select, insert, update');

create table user_facilities (
  org_id uuid not null,
  user_id uuid not null,
  facility_id uuid not null,
  primary key (user_id, facility_id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, facility_id) references facilities (org_id, id)
);
create index on user_facilities (facility_id);
call enable_tenant_isolation('user_facilities', 'select, insert, delete');

create table user_licenses (
  org_id uuid not null,
  user_id uuid not null,
  state text not null check (state ~ '^[A-Z]{2}$'),
  -- The last day on which the license is valid.
  expires_on date not null,
  primary key (user_id, state),
  foreign key (org_id, user_id) references users (org_id, id)
);
call enable_tenant_isolation('user_licenses', 'select, insert, update, delete');

create table sessions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on sessions (user_id);
call enable_tenant_isolation('sessions', 'select, insert, delete');

-- The columns and their order are those that rate-limiter-flexible requires.
create table login_attempts (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Patients

create type sex as enum ('female', 'male', 'other', 'unknown');
create type patient_source as enum ('manual', 'emr');
create type patient_status as enum ('active', 'hospitalized', 'discharged', 'deceased');
create type allergy_status as enum ('recorded', 'none_known', 'not_recorded');
create type code_status as enum ('full_code', 'dnr', 'dnr_dni', 'comfort_care');

create table patients (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  facility_id uuid not null,
  given_name text not null,
  family_name text not null,
  sort_name text collate "C" not null,
  birth_date date not null,
  sex sex not null,
  unit text,
  room text,
  mrn text not null,
  source patient_source not null default 'manual',
  external_id text,
  allergy_status allergy_status not null default 'not_recorded',
  allergies text[] not null default '{}',
  medications jsonb not null default '[]',
  problems text[] not null default '{}',
  code_status code_status,
  precautions text[] not null default '{}',
  status patient_status not null default 'active',
  representative jsonb,
  revision integer not null default 1,
  updated_at timestamptz not null,
  request_hash bytea,
  unique (org_id, id),
  constraint patients_mrn_key unique (org_id, facility_id, mrn),
  foreign key (org_id, facility_id) references facilities (org_id, id),
  check ((allergy_status = 'recorded') = (cardinality(allergies) > 0))
);
create index on patients (org_id, sort_name, id);
call enable_tenant_isolation('patients', 'select, insert, update');

-- Row-level security keeps ILIKE and trigram operators from using an index, because they are not
-- leakproof. Range comparisons on normalized terms are.
create table patient_search_terms (
  org_id uuid not null,
  patient_id uuid not null,
  term text collate "C" not null,
  -- A copy of the patient's, so that a search sorts its matches in the index and reads one page of patients.
  sort_name text collate "C" not null,
  primary key (patient_id, term),
  foreign key (org_id, patient_id) references patients (org_id, id)
);
create index on patient_search_terms (org_id, term) include (sort_name, patient_id);
call enable_tenant_isolation('patient_search_terms', 'select, insert, delete');

-- Templates and encounters

create type template_status as enum ('draft', 'published', 'retired');

create table form_templates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organizations,
  name text not null,
  version integer not null,
  status template_status not null,
  sections jsonb not null,
  fields jsonb not null,
  unique (org_id, id),
  unique (org_id, name, version)
);
call enable_tenant_isolation('form_templates', 'select, insert');

create type encounter_status as enum ('draft', 'submitted', 'in_review', 'signed', 'amended');

create table encounters (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  patient_id uuid not null,
  template_id uuid not null,
  status encounter_status not null default 'draft',
  answers jsonb not null default '{}',
  assessment text,
  plan text,
  revision integer not null default 1,
  created_by uuid not null,
  created_at timestamptz not null,
  -- The clinician who started the encounter, accepted its call, reviews it or signed it.
  clinician_id uuid,
  signed_by uuid,
  signed_at timestamptz,
  -- The signer's name and credential at the time of signing.
  signed_by_name text,
  request_hash bytea,
  unique (org_id, id),
  foreign key (org_id, patient_id) references patients (org_id, id),
  foreign key (org_id, template_id) references form_templates (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id),
  foreign key (org_id, clinician_id) references users (org_id, id),
  foreign key (org_id, signed_by) references users (org_id, id),
  check (num_nonnulls(signed_by, signed_at, signed_by_name) = case when status in ('signed', 'amended') then 3 else 0 end)
);
create index on encounters (patient_id, created_at, id);
create index on encounters (clinician_id, patient_id);
create index on encounters (org_id, created_at, id) where signed_at is null;
call enable_tenant_isolation('encounters', 'select, insert, update');

create trigger lock_signed_encounter before update or delete on encounters
for each row when (old.signed_at is not null) execute function reject_change();

-- Vital readings

create type vital_flag as enum ('normal', 'low', 'high', 'critical');
create type vital_method as enum ('device', 'manual');

create table vital_readings (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  patient_id uuid not null,
  encounter_id uuid,
  -- Text, because enum comparisons are not leakproof and cannot use an index under row-level security.
  type text not null check (type in ('spo2', 'bp', 'temp', 'hr', 'resp', 'weight', 'glucose')),
  value double precision not null,
  value2 double precision,
  unit text not null,
  entered_value double precision not null,
  entered_unit text not null,
  oxygen_flow_lpm double precision,
  method vital_method not null,
  flag vital_flag not null,
  taken_by uuid not null,
  taken_at timestamptz not null,
  request_hash bytea,
  foreign key (org_id, patient_id) references patients (org_id, id),
  foreign key (org_id, encounter_id) references encounters (org_id, id),
  foreign key (org_id, taken_by) references users (org_id, id)
);
create index on vital_readings (patient_id, taken_at, id);
create index on vital_readings (patient_id, type, taken_at, id);
create index on vital_readings (encounter_id) where encounter_id is not null;
call enable_tenant_isolation('vital_readings', 'select, insert, update (encounter_id)');

-- The only change to a reading is that one without an encounter joins an unsigned one.
create trigger lock_attached_reading before update on vital_readings
for each row when (old.encounter_id is not null) execute function reject_change();

create function reject_signed_encounter() returns trigger
language plpgsql as $$
begin
  if (select signed_at is not null from encounters where id = new.encounter_id for share) then
    raise exception 'encounter id=% is signed and takes no further reading', new.encounter_id
      using errcode = 'restrict_violation';
  end if;
  return new;
end $$;

create trigger lock_signed_readings before insert or update on vital_readings
for each row when (new.encounter_id is not null) execute function reject_signed_encounter();

-- Audit

-- No foreign keys: checking them would lock the user's and the patient's row on every chart view.
create table audit_events (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  action text not null,
  entity text not null,
  entity_id uuid not null,
  patient_id uuid,
  at timestamptz not null
);
create index on audit_events (org_id, at, id);
create index on audit_events (patient_id, at, id);
create index on audit_events (user_id, at) where action in ('chart.view', 'patient.create');
call enable_tenant_isolation('audit_events', 'select, insert');

create trigger keep_audit_append_only before update or delete or truncate on audit_events
for each statement execute function reject_change();
