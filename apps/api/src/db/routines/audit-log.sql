-- Neither the audit log nor an export holds the value of such a column.
CREATE OR REPLACE FUNCTION is_secret_column(column_name text) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT column_name ~ 'encrypted|password|secret|token'
$$;

-- Arguments: the entity, an expression that names the record, and the audited columns (all by default).
CREATE OR REPLACE FUNCTION record_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_at timestamptz := nullif(current_setting('app.now', true), '');
  old_row jsonb;
  new_row jsonb;
  current_row jsonb;
  changes jsonb;
  subject text;
BEGIN
  -- Migrations and restores run outside an application transaction.
  IF changed_at IS NULL THEN RETURN NULL; END IF;
  old_row := to_jsonb(OLD);
  new_row := to_jsonb(NEW);
  current_row := coalesce(new_row, old_row);

  SELECT jsonb_object_agg(
    left(name, 1) || substr(replace(initcap(name), '_', ''), 2),
    CASE WHEN is_secret_column(name) THEN jsonb_build_object('from', old_value <> 'null', 'to', new_value <> 'null')
    ELSE jsonb_build_object('from', old_value, 'to', new_value) END)
  INTO changes
  FROM jsonb_object_keys(current_row - '{id,company_id,version}'::text[]) AS name,
    coalesce(old_row -> name, 'null') AS old_value,
    coalesce(new_row -> name, 'null') AS new_value
  WHERE (TG_NARGS < 3 OR name = ANY (TG_ARGV[2]::text[])) AND old_value <> new_value;
  IF changes IS NULL THEN RETURN NULL; END IF;

  EXECUTE format('SELECT %s FROM (SELECT ($1).*) AS changed', TG_ARGV[1]) INTO subject USING coalesce(NEW, OLD);

  INSERT INTO audit_entries (company_id, entity, entity_id, subject, action, user_id, at, changes)
  VALUES (
    current_setting('app.company_id')::uuid, TG_ARGV[0], (current_row ->> 'id')::uuid, subject,
    CASE TG_OP WHEN 'INSERT' THEN 'create' ELSE lower(TG_OP) END,
    nullif(current_setting('app.user_id', true), '')::uuid, changed_at, changes);
  RETURN NULL;
END $$;

DO $$
DECLARE
  audited record;
BEGIN
  FOR audited IN SELECT * FROM (VALUES
    ('companies', 'company', 'NULL', NULL),
    ('sso_connections', 'sso', 'NULL', NULL),
    ('certificates', 'certificate', 'subject_name', 'subject_name,issuer_name,expires_at,encrypted_private_key'),
    ('users', 'users', 'name', 'name,email,phone,role,active,driver_id,agency_id,password_hash,sso_issuer'),
    ('agencies', 'agencies', 'name', 'commission_rate'),
    ('drivers', 'drivers', 'name', 'pay_type,pay_percentage,pay_per_service'),
    ('tariffs', 'tariffs',
      '(SELECT name FROM zones WHERE id = origin_zone_id) || '' – '' || (SELECT name FROM zones WHERE id = destination_zone_id)',
      'price_bands,night_surcharge_rate,night_start_time,night_end_time,child_seat_price,extra_luggage_price,agency_id,active'),
    ('quotes', 'quotes', 'number', 'price,vat_rate'),
    ('invoices', 'invoices', 'full_number', 'total,state,annulment_reason'),
    ('invoice_payments', 'payments', '(SELECT full_number FROM invoices WHERE id = invoice_id)', 'amount,date,method'),
    ('settlements', 'settlements', 'number', 'total,state,paid_date,void_reason')
  ) AS definitions (table_name, entity, subject_expression, column_names) LOOP
    EXECUTE format(
      'CREATE OR REPLACE TRIGGER record_audit_entry AFTER INSERT OR DELETE OR UPDATE %s ON %I
         FOR EACH ROW EXECUTE FUNCTION record_audit_entry(%L, %L %s)',
      'OF ' || audited.column_names, audited.table_name, audited.entity, audited.subject_expression,
      ', ' || quote_literal('{' || audited.column_names || '}'));
  END LOOP;
END $$;
