-- Submission, review, discarding and autosave

alter table encounters
  add updated_at timestamptz,
  -- The last user who wrote the content. Null until the first change.
  add updated_by uuid,
  -- The last writer's edit token, and the revision from which every change was made under edit_id.
  add edit_id uuid,
  add edit_sequence integer,
  add edit_base_revision integer,
  add submitted_by uuid,
  add submitted_at timestamptz,
  -- Identifies a retried submission, also after a clinician has edited or signed the encounter.
  add submit_request_hash bytea,
  add reviewer_id uuid,
  add discarded_at timestamptz,
  add foreign key (org_id, updated_by) references users (org_id, id),
  add foreign key (org_id, submitted_by) references users (org_id, id),
  add foreign key (org_id, reviewer_id) references users (org_id, id),
  add check (num_nonnulls(edit_id, edit_sequence, edit_base_revision) in (0, 3)),
  add check (discarded_at is null or (status = 'draft' and call_request_id is null));

create trigger lock_discarded_encounter before update or delete on encounters
for each row when (old.discarded_at is not null) execute function reject_change();

-- A reading leaves its encounter only when that is discarded.
create function reject_moved_reading() returns trigger
language plpgsql as $$
begin
  if new.encounter_id is not null or (select discarded_at is null from encounters where id = old.encounter_id) then
    raise exception 'reading id=% belongs to encounter id=% and is immutable', old.id, old.encounter_id
      using errcode = 'restrict_violation';
  end if;
  return new;
end $$;

drop trigger lock_attached_reading on vital_readings;
create trigger lock_attached_reading before update on vital_readings
for each row when (old.encounter_id is not null) execute function reject_moved_reading();

-- Versions. An amendment is a new row, so a signed row is never written again.

alter table encounters
  add version integer not null default 1,
  -- Its own ID in version 1. Readings are attached to that version.
  add first_version_id uuid,
  add previous_version_id uuid,
  add amendment_reason text,
  add foreign key (org_id, first_version_id) references encounters (org_id, id),
  add foreign key (org_id, previous_version_id) references encounters (org_id, id),
  add check (num_nonnulls(previous_version_id, amendment_reason) = case when status = 'amended' then 2 else 0 end),
  add check ((version > 1) = (status = 'amended'));

alter table encounters disable trigger lock_signed_encounter;
update encounters set first_version_id = id, updated_at = coalesce(signed_at, created_at);
alter table encounters enable trigger lock_signed_encounter;
alter table encounters alter first_version_id set not null, alter updated_at set not null;

-- The history cannot fork.
create unique index on encounters (first_version_id, version);
create unique index on encounters (previous_version_id) where previous_version_id is not null;

-- A call has one unsigned encounter at most. It has several signed ones after an amendment, or if a clinician
-- signed without joining and another then accepted.
alter table encounters drop constraint encounters_call_request_id_key;
create unique index on encounters (call_request_id) where signed_at is null;
create index on encounters (call_request_id) where call_request_id is not null;

-- Notifications

alter type notification_type add value 'encounter_signed';
alter type notification_type add value 'encounter_amended';

alter table notifications
  alter call_request_id drop not null,
  add encounter_id uuid,
  add foreign key (org_id, encounter_id) references encounters (org_id, id),
  add check (num_nonnulls(call_request_id, encounter_id) = 1);
