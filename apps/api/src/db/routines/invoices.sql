CREATE OR REPLACE FUNCTION hash_invoice_content(invoice invoices) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT encode(sha256(convert_to(jsonb_build_array(
    invoice.series, invoice.number, invoice.type, invoice.tax_type, invoice.operation_date, invoice.due_date,
    invoice.issuer, invoice.client, invoice.original, invoice.reason, invoice.notes,
    invoice.lines, invoice.tax_breakdown, invoice.base, invoice.vat, invoice.hash
  )::text, 'UTF8')), 'hex')
$$;

CREATE OR REPLACE FUNCTION set_invoice_content_hash() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.content_hash := hash_invoice_content(NEW);
  RETURN NEW;
END $$;

-- The trigger's arguments name the columns that may change.
CREATE OR REPLACE FUNCTION refuse_content_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' OR TG_NARGS = 0 OR to_jsonb(NEW) - TG_ARGV <> to_jsonb(OLD) - TG_ARGV THEN
    RAISE EXCEPTION 'Row % in % is immutable', OLD.id, TG_TABLE_NAME USING ERRCODE = 'integrity_constraint_violation';
  END IF;
  RETURN NEW;
END $$;

CREATE OR REPLACE TRIGGER set_content_hash BEFORE INSERT ON invoices
  FOR EACH ROW EXECUTE FUNCTION set_invoice_content_hash();

CREATE OR REPLACE TRIGGER refuse_content_change BEFORE UPDATE OR DELETE ON invoices
  FOR EACH ROW EXECUTE FUNCTION refuse_content_change(
    'state', 'annulment_reason', 'agency_id', 'outstanding_amount', 'record_status', 'needs_record_correction', 'emailed_at');

CREATE OR REPLACE TRIGGER refuse_content_change BEFORE UPDATE OR DELETE ON verifactu_records
  FOR EACH ROW EXECUTE FUNCTION refuse_content_change(
    'status', 'unanswered_attempt_count', 'error_code', 'error_message', 'receipt_code');

CREATE OR REPLACE TRIGGER refuse_content_change BEFORE UPDATE OR DELETE ON invoice_pdfs
  FOR EACH ROW EXECUTE FUNCTION refuse_content_change();
