-- Tops up each company's fleet, customers and users in proportion to its services per day.
insert into vehicles (company_id, plate, model, seats)
select company_id, 1000 + number || 'HST', 'Mercedes Vito', 8
from history.profiles as profile, generate_series(
  1 + (select count(*) from drivers where company_id = profile.company_id), ceil(services_per_day / 6.7)::int) as number;

insert into drivers (company_id, name, default_vehicle_id, pay_type, pay_percentage)
select company_id, 'Conductor ' || left(plate, 4), id, 'percentage', 35
from history.profiles join vehicles using (company_id) where plate like '%HST';

insert into clients (company_id, name, tax_id, address)
select company_id, 'Compañía ' || number || ' S.A.', 'A12345674', 'Calle Colón ' || number || ', Valencia'
from history.profiles, generate_series(1, 2 * services_per_day) as number;

insert into agencies (company_id, name, commission_rate, billing_client_id)
select company_id, 'Viajes ' || name, 10, id
from history.profiles as profile, lateral (
  select id, name from clients where company_id = profile.company_id order by id limit ceil(services_per_day / 15.0)
) as client;

insert into users (company_id, role, name, email, driver_id, agency_id)
select company_id, role, name, coalesce(driver_id, agency_id) || '@test.example', driver_id, agency_id
from history.profiles join (
  select company_id, 'driver' as role, name, id as driver_id, null::uuid as agency_id from drivers
  union all
  select company_id, 'partner', name, null, id from agencies
) as parties using (company_id)
on conflict do nothing;

-- In these tables, `index` counts from 0 within a company.
create table history.drivers as
select company_id, row_number() over (partition by company_id order by id) - 1 as index, id, default_vehicle_id, user_id
from drivers join (
  select distinct on (company_id, driver_id) company_id, driver_id as id, id as user_id from users
) as accounts using (company_id, id);

create table history.agencies as
select company_id, row_number() over (partition by company_id order by id) - 1 as index, id, billing_client_id,
  commission_rate, user_id
from agencies join (
  select distinct on (company_id, agency_id) company_id, agency_id as id, id as user_id from users
) as accounts using (company_id, id);

create table history.clients as
select company_id, row_number() over (partition by company_id order by id) - 1 as index, id from clients;
