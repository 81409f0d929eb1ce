-- A monthly invoice per payer and some passengers' receipts. The hashes are arbitrary: verification recomputes every
-- link whether or not the chain is intact.
create unlogged table history.invoices as
select *, series || '-' || lpad(number::text, 6, '0') as full_number, total - base as vat,
  encode(sha256(id::text::bytea), 'hex') as hash, series = 'H' and age < 100 and number % 3 = 0 as is_unpaid
from (
  select *, round(total / 1.1, 2) as base,
    row_number() over (partition by company_id order by issue_date, id) as position,
    row_number() over (partition by company_id, series order by issue_date, id) as number
  from (
    select company_id, invoice_id as id, payer_id, agency_id, max(date) as issue_date, min(age) as age,
      case when payer_id is null then 'HS' else 'H' end as series, case when payer_id is null then 'F2' else 'F1' end as type,
      sum(gross_price) as total,
      json_agg(json_build_object(
        'qty', 1, 'concept', concat('Traslado: ', pickup, ' – ', dropoff, ' · ', passenger_name), 'vatRate', 10,
        'serviceId', id, 'unitPrice', price, 'serviceDate', date, 'amountInclVat', gross_price))::jsonb as lines
    from history.trips where invoice_id is not null group by invoice_id, company_id, payer_id, agency_id
  ) as grouped
) as numbered;

insert into invoices (
  company_id, id, sequence_number, series, number, full_number, type, tax_type, language, issue_date, operation_date,
  due_date, issuer, client_id, client, lines, tax_breakdown, base, vat, total, prev_hash, hash, search_text, agency_id,
  outstanding_amount, record_status)
select invoice.company_id, invoice.id, position + coalesce((last_invoice -> 'sequenceNumber')::int, 0), series, number,
  full_number, type, 'iva', 'es', issue_date, issue_date, issue_date + 30, (select issuer from invoices limit 1), payer_id,
  case when payer_id is not null then jsonb_build_object(
    'name', name, 'taxId', tax_id, 'address', address, 'countryCode', country_code, 'taxIdType', tax_id_type) end,
  lines, jsonb_build_array(jsonb_build_object('vatRate', 10, 'base', base, 'vat', vat)), base, vat, total, hash, hash,
  translate(lower(concat_ws(' ', full_number, name, tax_id)), 'áéíóúñ', 'aeioun'), agency_id,
  case when is_unpaid then total else 0 end, 'accepted'
from history.invoices as invoice
  left join invoice_chains using (company_id)
  left join clients on (clients.company_id, clients.id) = (invoice.company_id, payer_id)
order by issue_date, invoice.id;

insert into verifactu_records (
  company_id, sequence_number, invoice_id, kind, issuer_tax_id, full_number, issue_date, invoice_type, tax_total, total,
  prev_record_hash, generated_at, record_hash, xml, status)
select company_id, position + coalesce((last_record -> 'sequenceNumber')::int, 0), invoice.id, 'registration', 'B12345674',
  full_number, to_char(issue_date, 'DD-MM-YYYY'), type, vat, total, hash, issue_date || 'T12:00:00+01:00', hash,
  (select xml from verifactu_records limit 1), 'accepted'
from history.invoices as invoice left join invoice_chains using (company_id)
order by invoice.issue_date, invoice.id;

update invoice_chains set
  last_invoice = last_invoice || jsonb_build_object('sequenceNumber', (last_invoice -> 'sequenceNumber')::int + added.count),
  last_record = last_record || jsonb_build_object('sequenceNumber', (last_record -> 'sequenceNumber')::int + added.count)
from (select company_id, count(*) from history.invoices group by 1) as added
where added.company_id = invoice_chains.company_id;

insert into invoice_payments (company_id, invoice_id, date, amount, method)
select company_id, id, issue_date, total, 'transfer' from history.invoices where not is_unpaid order by issue_date, id;

insert into audit_entries (company_id, entity, entity_id, subject, action, at, changes)
select company_id, 'invoices', id, full_number, 'create', issue_date,
  jsonb_build_object('total', jsonb_build_object('from', null, 'to', total))
from history.invoices order by issue_date, id;
