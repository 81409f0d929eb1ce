-- For each accepted quote, another has expired.
insert into quotes (
  company_id, id, number, issue_date, state, client_id, start, pickup, dropoff, passenger_name, price, vat_rate, valid_until)
select company_id, case when outcome = 'accepted' then quote_id else gen_random_uuid() end,
  contract_number || left(outcome, 1), date - 10, outcome, client_id, start, pickup, dropoff, passenger_name, price, 10, date - 1
from history.trips, unnest(array['accepted', 'sent']) as outcome where quote_id is not null;

insert into transfer_requests (
  company_id, id, state, agency_id, requested_by_id, requested_at, start, pickup, dropoff, passenger_name, passenger_count,
  external_reference, answer_kind, answered_at)
select company_id, transfer_request_id, 'accepted', agency_id, partner_user_id, start - interval '9 days', start, pickup,
  dropoff, passenger_name, 2, 1000000 + number, 'accepted', start - interval '8 days'
from history.trips where transfer_request_id is not null;
