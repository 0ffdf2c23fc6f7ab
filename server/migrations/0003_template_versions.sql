-- The versions of one form share a family. Its ID is that of the first version.
alter table form_templates
  add column family_id uuid,
  add column description text,
  -- The family that documents a call for which nobody began a note.
  add column is_default boolean not null default false,
  add column revision integer not null default 1,
  add column updated_at timestamptz not null default now(),
  add column request_hash bytea,
  drop constraint form_templates_org_id_name_version_key;

update form_templates set family_id = id, is_default = name = 'General visit';

alter table form_templates
  alter column family_id set not null,
  add unique (org_id, family_id, version);

create unique index form_templates_one_draft on form_templates (org_id, family_id) where status = 'draft';
create unique index form_templates_one_published on form_templates (org_id, family_id) where status = 'published';
create unique index form_templates_published_name on form_templates (org_id, lower(name)) where status = 'published';

grant update, delete on form_templates to tendline_app;

-- Encounters refer to a published version for ever. The only change to one is its retirement.
create trigger lock_published_template before update on form_templates
for each row when (
  old.status <> 'draft' and (
    new.status <> 'retired'
    or to_jsonb(new) - 'status' - 'updated_at' <> to_jsonb(old) - 'status' - 'updated_at'
  )
) execute function reject_change();

create trigger keep_published_template before delete on form_templates
for each row when (old.status <> 'draft') execute function reject_change();
