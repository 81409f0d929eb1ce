insert into audit_entries (company_id, entity, entity_id, action, user_id, at, changes)
select company_id, 'services', id, action, driver_user_id, start, changes
from history.trips, lateral (values
  ('create', jsonb_build_object('passengers', jsonb_build_object(
    'from', null, 'to', jsonb_build_array(jsonb_build_object('name', passenger_name))))),
  ('confirm', '{"state": {"from": "assigned", "to": "confirmed"}}'),
  ('start', '{"state": {"from": "confirmed", "to": "started"}, "startKm": {"from": null, "to": 1000}}'),
  ('close', '{"state": {"from": "started", "to": "closed"}, "endKm": {"from": null, "to": 1060}}')
) as entries (action, changes)
where is_logged and (state = 'closed' or action = 'create');

insert into vtc_attempts (company_id, service_id, operation, at, reference, is_pending)
select company_id, id, 'register', start - interval '12 hours', 500000000 + number, false
from history.trips where is_logged and state = 'closed';

insert into processed_requests (company_id, id, received_at)
select company_id, id, start from history.trips where is_logged and age between 0 and 180;
