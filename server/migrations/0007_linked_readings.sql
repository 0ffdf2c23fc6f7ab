-- Readings that led to the encounter's call, but were already attached to another encounter.
alter table encounters add linked_reading_ids uuid[] not null default '{}';
