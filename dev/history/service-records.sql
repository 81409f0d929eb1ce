insert into expenses (company_id, id, service_id, driver_id, vehicle_id, category, amount, paid_by, at, received_at)
select company_id, expense_id, id, driver_id, vehicle_id, 'parking', 4.5, 'driver', start, start
from history.trips where expense_id is not null;

insert into incidents (company_id, service_id, driver_id, vehicle_id, text, at, received_at)
select company_id, id, driver_id, vehicle_id, 'Retención en la A-7.', start, start
from history.trips where state = 'closed' and number % 101 = 0;

insert into handovers (company_id, service_id, driver_id, vehicle_id, start_km, end_km, started_at, ended_at, reason)
select company_id, id, driver_id, vehicle_id, 1000, 1006, start - interval '20 minutes', start, 'Pinchazo'
from history.trips where state = 'closed' and number % 997 = 0;

insert into action_reviews (company_id, service_id, driver_id, vehicle_id, action, error_code, received_at, state, resolved_at)
select company_id, id, driver_id, vehicle_id, jsonb_build_object('type', 'confirm', 'occurredAt', start),
  'INVALID_TRANSITION', start, 'dismissed', start
from history.trips where state = 'cancelled' and age > 0 and number % 11 = 0;

insert into error_logs (company_id, user_id, screen, message, stack, at)
select company_id, driver_user_id, 'Today', 'Network request failed', repeat(E'at sendRequest (index.js:1:48213)\n', 12), start
from history.trips where state = 'closed' and number % 53 = 0;

insert into reminders (company_id, user_id, kind, target_id, stage, due_at, event_at, sent, is_email_pending)
select company_id, driver_user_id, 'service', id, 1, start - interval '1 hour', start, start - interval '1 hour' < now, false
from history.trips join history.profiles using (company_id) where state in ('assigned', 'confirmed');

insert into absences (company_id, driver_id, reason, start_date, end_date)
select company_id, driver_id, (select reason from absences limit 1), date, date
from history.trips where age > 2 and number % 499 = 0;

insert into maintenance_windows (company_id, vehicle_id, start, "end")
select company_id, vehicle_id, start, start + interval '3 hours' from history.trips where age > 2 and number % 503 = 0;

insert into maintenance_entries (company_id, vehicle_id, kind, date, cost, next_due_date)
select company_id, vehicle_id, 'scheduled', date, 180, date + 365 from history.trips where age > 2 and number % 503 = 0;

insert into documents (company_id, owner_type, owner_id, type, expiry, is_superseded)
select company_id, owner_type, owner_id, type, now::date + 10 + index::int * 37 % 365 - 365 * age_years, age_years > 0
from history.profiles join history.drivers using (company_id), generate_series(0, 2) as age_years, lateral (
  values ('driver', id, 'licence'), ('vehicle', default_vehicle_id, 'inspection'), ('vehicle', default_vehicle_id, 'insurance')
) as owners (owner_type, owner_id, type)
where owner_id not in (select owner_id from documents);
