-- One row per service, from which the other scripts derive their rows independently of each other.
create table history.templates as
select row_number() over (order by contract_number) - 1 as template_index, *
from services where state = 'closed' and company_id = (select template_company_id from history.profiles limit 1);

-- Bookings reach a week ahead.
create table history.days as
select profile.*, driver_count, agency_count, client_count, age, today - age as date,
  date_trunc('month', today - age)::date as month,
  (today - age + time '06:00') at time zone 'Europe/Madrid' as first_start,
  -- The previous month is still to be invoiced and settled.
  today - age < date_trunc('month', today) - interval '1 month' as is_billed
from history.profiles as profile
  join (select company_id, count(*) as driver_count from history.drivers group by 1) as drivers using (company_id)
  join (select company_id, count(*) as agency_count from history.agencies group by 1) as agencies using (company_id)
  join (select company_id, count(*) as client_count from history.clients group by 1) as clients using (company_id),
  cast(now at time zone 'Europe/Madrid' as date) as today, generate_series(-7, day_count - 8) as age;

analyze history.days, history.drivers, history.agencies, history.clients, history.templates;

create unlogged table history.trips as
with slots as materialized (
  select company_id, gen_random_uuid() as id, number, date, month, age, is_billed, age < logged_day_count as is_logged,
    start, position % driver_count as driver_index,
    case when draw % 100 < 45 then draw / 100 % agency_count end as agency_index,
    case when draw % 100 between 45 and 59 then draw / 100 % client_count end as client_index,
    draw / 7 % (select count(*) from history.templates) as template_index,
    case when draw % 100 < 60 then 'account' else (array['cash', 'card', 'prepaid'])[1 + draw % 3] end as payment_method,
    case when draw % 37 = 0 then 'cancelled' when start < now - interval '1 hour' then 'closed'
      when age >= 0 then 'confirmed' when age = -1 then 'assigned' else 'draft' end as state
  from history.days, generate_series(0, services_per_day - 1) as position,
    lateral (select (day_count - age) * services_per_day + position as number) as numbered,
    lateral (select hashint4(number) & 2147483647 as draw) as drawn,
    lateral (select first_start + (position / driver_count * 24 + draw % 11) * interval '5 minutes' as start) as timed
)
select slots.company_id, slots.id, number, 'H-' || lpad(number::text, 7, '0') as contract_number, date, month, age,
  is_billed, is_logged, slots.start, slots.state, slots.payment_method, template_index, pickup, dropoff, price,
  round(price * 1.1, 2) as gross_price, passengers -> 0 ->> 'name' as passenger_name,
  driver.id as driver_id, driver.default_vehicle_id as vehicle_id, driver.user_id as driver_user_id,
  agency.id as agency_id, agency.user_id as partner_user_id, client.id as client_id,
  coalesce(client.id, agency.billing_client_id) as payer_id,
  case when slots.state = 'closed' then agency.commission_rate end as commission_rate,
  case when slots.state = 'closed' and number % 4 = 0 then gen_random_uuid() end as expense_id,
  case when agency.id is not null and number % 3 = 0 then gen_random_uuid() end as transfer_request_id,
  case when client.id is not null and number % 5 = 0 then gen_random_uuid() end as quote_id,
  case when slots.state <> 'closed' then null
    when slots.payment_method = 'account' and is_billed then md5(coalesce(agency.id, client.id) || month::text)::uuid
    when slots.payment_method <> 'account' and number % 10 = 0 then gen_random_uuid() end as invoice_id
from slots
  join history.templates using (template_index)
  left join history.drivers as driver
    on (driver.company_id, driver.index) = (slots.company_id, driver_index) and slots.state <> 'draft'
  left join history.agencies as agency on (agency.company_id, agency.index) = (slots.company_id, agency_index)
  left join history.clients as client on (client.company_id, client.index) = (slots.company_id, client_index)
-- Interleaves the companies' rows in each table, as daily use does.
order by date, slots.id;

analyze history.trips;
