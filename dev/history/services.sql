insert into services (
  company_id, id, contract_number, contracted_at, state, kind, start,
  pickup, pickup_lat, pickup_lng, pickup_municipality_code, dropoff, dropoff_lat, dropoff_lng, dropoff_municipality_code,
  duration_minutes, passengers, flight_number, external_reference, luggage_count, notes, price, vat_rate, payment_method,
  client_id, agency_id, commission_rate, quote_id, transfer_request_id, invoice_id, driver_id, vehicle_id,
  start_km, end_km, started_at, closed_at, outcome, collected_amount,
  route_sheet_parties, route_sheet_hash, vtc_state, is_vtc_required, vtc_status, vtc_ref, search_text)
select trip.company_id, trip.id, trip.contract_number, trip.start - interval '8 days', trip.state, 'transfer', trip.start,
  trip.pickup, pickup_lat, pickup_lng, pickup_municipality_code, trip.dropoff, dropoff_lat, dropoff_lng, dropoff_municipality_code,
  duration_minutes, jsonb_set(passengers, '{0,phone}', to_jsonb(phone)),
  flight_number, reference, luggage_count, notes, trip.price, 10, trip.payment_method,
  trip.client_id, trip.agency_id, trip.commission_rate, trip.quote_id, trip.transfer_request_id, trip.invoice_id,
  trip.driver_id, trip.vehicle_id,
  case when is_closed then start_km end, case when is_closed then end_km end,
  case when is_closed then trip.start end, case when is_closed then trip.start + interval '1 hour' end,
  case when is_closed then 'completed' end,
  case when is_closed and trip.payment_method in ('cash', 'card') then gross_price end,
  case when has_route_sheet then route_sheet_parties end, case when has_route_sheet then route_sheet_hash end,
  case when is_registered then vtc_state end, is_registered, case when is_registered then 'sent' else 'none' end,
  case when is_registered then (500000000 + number)::text end,
  replace(replace(search_text, coalesce(passengers -> 0 ->> 'phone', ''), ''),
    template.contract_number, concat_ws(' ', lower(trip.contract_number), reference, phone))
from history.trips as trip join history.templates as template using (template_index), lateral (
  select trip.state = 'closed' as is_closed, is_logged and trip.state <> 'draft' as has_route_sheet,
    is_logged and trip.state = 'closed' as is_registered,
    case when trip.agency_id is not null then (1000000 + number)::text end as reference,
    '+346' || lpad(abs(hashtext(trip.id::text) % 100000000)::text, 8, '0') as phone
) as derived;
