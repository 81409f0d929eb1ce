CREATE TABLE "unsettled_services" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"party_type" text NOT NULL,
	"party_id" uuid NOT NULL,
	"start" timestamp (3) with time zone,
	CONSTRAINT "unsettled_services__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "unsettled_services" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "clients__name_id__index";--> statement-breakpoint
ALTER TABLE "quotes" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(coalesce("number", '') || ' ' || coalesce("pickup", '') || ' ' || coalesce("dropoff", '') || ' ' || coalesce("passenger_name", ''), nfd), '[\u0300-\u036f]', '', 'g'))) STORED;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD COLUMN "search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(coalesce("pickup", '') || ' ' || coalesce("dropoff", '') || ' ' || coalesce("passenger_name", '') || ' ' || coalesce("external_reference", '') || ' ' || coalesce("flight_number", ''), nfd), '[\u0300-\u036f]', '', 'g'))) STORED;--> statement-breakpoint
ALTER TABLE "unsettled_services" ADD CONSTRAINT "unsettled_services_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "unsettled_services__party_type_start__index" ON "unsettled_services" USING btree ("company_id","party_type","start");--> statement-breakpoint
CREATE INDEX "clients__name__index" ON "clients" USING btree ("company_id","name");--> statement-breakpoint
CREATE INDEX "services__start_id__unclosed" ON "services" USING btree ("company_id","start","id") WHERE "services"."state" <> 'closed';--> statement-breakpoint
CREATE INDEX "services__contract_number_transfer_request_id__set" ON "services" USING btree ("company_id","contract_number","transfer_request_id") WHERE "services"."transfer_request_id" is not null;--> statement-breakpoint
CREATE INDEX "services__start__report" ON "services" USING btree ("company_id","start","price","start_km","end_km","client_id","agency_id","driver_id","vehicle_id","id") WHERE "services"."state" in ('closed');--> statement-breakpoint
CREATE INDEX "settlement_items__service_id__index" ON "settlement_items" USING btree ("company_id","service_id");--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "unsettled_services" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);