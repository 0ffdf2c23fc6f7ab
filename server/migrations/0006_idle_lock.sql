alter table organizations
  add column idle_lock_minutes integer not null default 5 check (idle_lock_minutes between 1 and 60);

-- The other columns, such as the subscription's status, stay read-only for a request.
grant update (idle_lock_minutes) on organizations to tendline_app;
