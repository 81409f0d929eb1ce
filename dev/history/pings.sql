-- A ping a minute since yesterday. Of older services, which no read scans, one ping each.
insert into location_pings (company_id, driver_id, lat, lng, at)
select company_id, driver_id, 36.67 - minute * 0.002, -4.49 - minute * 0.006, start + make_interval(mins => minute, secs => 0.5)
from history.trips, generate_series(0, case when age <= 1 then 59 else 0 end) as minute
where is_logged and state = 'closed' and age < 90;
