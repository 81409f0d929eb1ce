-- Invariant: `unsettled_services` has a row for each party and service whose amounts differ from their settled items.
CREATE OR REPLACE FUNCTION mark_service_unsettled() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsettled_services (company_id, service_id, party_type, party_id, start)
  SELECT DISTINCT NEW.company_id, NEW.id, party_type, party_id, NEW.start
  FROM (VALUES ('driver', OLD.driver_id), ('driver', NEW.driver_id), ('agency', OLD.agency_id), ('agency', NEW.agency_id))
    AS parties (party_type, party_id)
  WHERE party_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION mark_expense_unsettled() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsettled_services (company_id, service_id, party_type, party_id)
  SELECT DISTINCT company_id, service_id, 'driver', driver_id
  FROM (SELECT OLD.* UNION ALL SELECT NEW.*) AS expense WHERE paid_by = 'driver';
  RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION mark_items_unsettled() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unsettled_services (company_id, service_id, party_type, party_id)
  SELECT DISTINCT company_id, service_id, NEW.party_type, NEW.party_id
  FROM settlement_items WHERE company_id = NEW.company_id AND settlement_id = NEW.id;
  RETURN NULL;
END $$;

DO $$
DECLARE
  is_first_run boolean := NOT EXISTS (SELECT FROM pg_trigger WHERE tgname = 'mark_items_unsettled');
BEGIN
  CREATE OR REPLACE TRIGGER mark_inserted_service_unsettled AFTER INSERT ON services
    FOR EACH ROW WHEN (NEW.state = 'closed') EXECUTE FUNCTION mark_service_unsettled();

  -- The columns are those that `repositories/settlement-differences.ts` reads.
  CREATE OR REPLACE TRIGGER mark_updated_service_unsettled AFTER UPDATE ON services
    FOR EACH ROW WHEN ('closed' IN (OLD.state, NEW.state) AND
      (OLD.state, OLD.start, OLD.driver_id, OLD.agency_id, OLD.price, OLD.commission_rate, OLD.payment_method, OLD.collected_amount)
      IS DISTINCT FROM
      (NEW.state, NEW.start, NEW.driver_id, NEW.agency_id, NEW.price, NEW.commission_rate, NEW.payment_method, NEW.collected_amount))
    EXECUTE FUNCTION mark_service_unsettled();

  CREATE OR REPLACE TRIGGER mark_expense_unsettled AFTER INSERT OR UPDATE OR DELETE ON expenses
    FOR EACH ROW EXECUTE FUNCTION mark_expense_unsettled();

  CREATE OR REPLACE TRIGGER mark_items_unsettled AFTER UPDATE ON settlements
    FOR EACH ROW WHEN (NEW.state = 'voided' AND OLD.state <> 'voided') EXECUTE FUNCTION mark_items_unsettled();

  -- In the triggers' transaction, whose locks keep a running instance from writing a row that neither would see.
  IF is_first_run THEN
    INSERT INTO unsettled_services (company_id, service_id, party_type, party_id, start)
    SELECT company_id, id, party_type, party_id, start
    FROM services, LATERAL (VALUES ('driver', driver_id), ('agency', agency_id)) AS parties (party_type, party_id)
    WHERE state = 'closed' AND party_id IS NOT NULL
    UNION ALL
    SELECT company_id, service_id, 'driver', driver_id, NULL FROM expenses WHERE paid_by = 'driver'
    UNION ALL
    SELECT DISTINCT items.company_id, service_id, party_type, party_id, NULL::timestamptz
    FROM settlement_items AS items JOIN settlements ON (settlements.company_id, settlements.id) = (items.company_id, settlement_id);
  END IF;
END $$;
