-- A monthly settlement per driver and agency.
create unlogged table history.items as
select company_id, month, id as service_id, contract_number, start, pickup, dropoff, item.*
from history.trips, lateral (values
  (3 * number, 'driver', driver_id, 'pay', id, price, 35, round(price * 0.35, 2)),
  (3 * number + 1, 'driver', driver_id, 'cash', case when payment_method = 'cash' then id end, gross_price, null, -gross_price),
  (3 * number + 2, 'driver', driver_id, 'expense', expense_id, 4.5, null, 4.5),
  (number, 'agency', agency_id, 'commission', id, price, commission_rate, round(price * commission_rate / 100, 2))
) as item (position, party_type, party_id, kind, source_id, base_amount, rate, amount)
where is_billed and state = 'closed' and party_id is not null and source_id is not null;

insert into settlements (
  company_id, id, number, request_id, party_type, party_id, party_name, "from", "to", subtotals, total, state, issued_at, paid_date)
select company_id, md5(party_id || month::text)::uuid,
  'H-' || lpad(row_number() over (partition by company_id order by month, party_id)::text, 6, '0'), gen_random_uuid(),
  party_type, party_id, 'Titular ' || left(party_id::text, 4), month, month + interval '1 month - 1 day',
  jsonb_object_agg(kind, amount), sum(amount), 'paid', month + interval '1 month', month + interval '1 month'
from (
  select company_id, party_type, party_id, month, kind, sum(amount) as amount from history.items group by 3, 4, 5, 1, 2
) as subtotals
group by company_id, party_type, party_id, month
order by month;

-- A settlement's items are adjacent, because one transaction writes them.
insert into settlement_items (
  company_id, settlement_id, position, kind, source_id, service_id, contract_number, start, pickup, dropoff,
  expense_category, base_amount, rate, amount, is_adjustment)
select company_id, md5(party_id || month::text)::uuid, position, kind, source_id, service_id, contract_number, start, pickup,
  dropoff, case when kind = 'expense' then 'parking' end, base_amount, rate, amount, false
from history.items order by month, party_id;

insert into unsettled_services (company_id, service_id, party_type, party_id, start)
select company_id, id, mark.*
from history.trips, lateral (values
  ('driver', driver_id, start), ('agency', agency_id, start), ('driver', case when expense_id is not null then driver_id end, null)
) as mark (party_type, party_id, start)
where not is_billed and state = 'closed' and party_id is not null;
