-- Set for a view that a device served from its cache and reported later. `at` is then the device's time.
alter table audit_events add column reported_at timestamptz;
