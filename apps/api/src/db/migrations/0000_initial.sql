CREATE SCHEMA "platform";
--> statement-breakpoint
CREATE TABLE "absences" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"driver_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"notes" text,
	CONSTRAINT "absences__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "absences__reason__check" CHECK ("absences"."reason" in ('holiday', 'day_off', 'leave', 'other'))
);
--> statement-breakpoint
ALTER TABLE "absences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "action_reviews" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "action_reviews_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" jsonb NOT NULL,
	"error_code" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"resolver_id" uuid,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "action_reviews__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "action_reviews__state__check" CHECK ("action_reviews"."state" in ('pending', 'applied', 'dismissed'))
);
--> statement-breakpoint
ALTER TABLE "action_reviews" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alert_dismissals" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"audience_id" uuid NOT NULL,
	"alert_id" text NOT NULL,
	"dismissed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_dismissals__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "alert_dismissals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"subject" text,
	"category" text GENERATED ALWAYS AS (case
  when entity = 'services' and (action in ('create', 'close', 'add_expense') or not changes ?| '{price,vatRate,paymentMethod,cancellationFee,collectedAmount,amount,paidBy}') then null
   when entity = 'users' then 'users' when entity = 'company' then 'settings' when entity = 'certificate' then 'settings' when entity = 'sso' then 'settings' when entity = 'services' then 'money' when entity = 'quotes' then 'money' when entity = 'tariffs' then 'money' when entity = 'invoices' then 'money' when entity = 'payments' then 'money' when entity = 'settlements' then 'money' when entity = 'agencies' then 'money' when entity = 'drivers' then 'money' when entity = 'privacy' then 'privacy'
  end) STORED,
	"action" text NOT NULL,
	"user_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"occurred_at" timestamp (3) with time zone,
	"reason" text,
	"changes" jsonb NOT NULL,
	CONSTRAINT "audit_entries__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "certificates" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"subject_name" text NOT NULL,
	"issuer_name" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"certificate_pem" text NOT NULL,
	"chain_pem" text NOT NULL,
	"encrypted_private_key" text NOT NULL,
	CONSTRAINT "certificates__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "certificates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"tax_id" text NOT NULL,
	"address" text,
	"municipality_code" text,
	"phone" text,
	"email" text,
	"logo_file_id" uuid,
	"time_zone" text DEFAULT 'Europe/Madrid' NOT NULL,
	"default_vat" numeric(5, 2) DEFAULT 10 NOT NULL,
	"tax_type" text DEFAULT 'iva' NOT NULL,
	"invoicing_regime" text,
	"invoice_series" text DEFAULT 'F' NOT NULL,
	"invoice_start_number" integer DEFAULT 1 NOT NULL,
	"simplified_series" text DEFAULT 'FS' NOT NULL,
	"simplified_start_number" integer DEFAULT 1 NOT NULL,
	"rectifying_series" text DEFAULT 'FR' NOT NULL,
	"rectifying_start_number" integer DEFAULT 1 NOT NULL,
	"payment_term_days" integer DEFAULT 30 NOT NULL,
	"invoice_footer" text,
	"conflict_window_minutes" integer DEFAULT 60 NOT NULL,
	"allow_office_close" boolean DEFAULT false NOT NULL,
	"is_vtc_automatic" boolean DEFAULT true NOT NULL,
	"sends_vtc_start_on_departure" boolean DEFAULT false NOT NULL,
	"turnaround_minutes" integer DEFAULT 10 NOT NULL,
	"max_duty_minutes" integer DEFAULT 720 NOT NULL,
	"min_rest_minutes" integer DEFAULT 540 NOT NULL,
	"depot" jsonb,
	"reminder_days" integer DEFAULT 30 NOT NULL,
	"final_reminder_days" integer DEFAULT 7 NOT NULL,
	"service_reminder_minutes" integer DEFAULT 60 NOT NULL,
	"dispatch_alert_hours" integer DEFAULT 3 NOT NULL,
	"delivery_alert_hours" integer DEFAULT 12 NOT NULL,
	"passenger_retention_months" integer,
	"location_retention_days" integer DEFAULT 90 NOT NULL,
	CONSTRAINT "companies__code__unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "counters" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"last_value" integer NOT NULL,
	CONSTRAINT "counters__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "agencies" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"notes" text,
	"active" boolean DEFAULT true NOT NULL,
	"commission_rate" numeric(5, 2) NOT NULL,
	"billing_client_id" uuid,
	CONSTRAINT "agencies__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "agencies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "clients" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"notes" text,
	"active" boolean DEFAULT true NOT NULL,
	"kind" text DEFAULT 'company' NOT NULL,
	"country_code" text DEFAULT 'ES' NOT NULL,
	"tax_id_type" text DEFAULT 'nif' NOT NULL,
	"tax_id" text,
	"address" text,
	"language" text DEFAULT 'es' NOT NULL,
	CONSTRAINT "clients__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "clients__kind__check" CHECK ("clients"."kind" in ('company', 'person')),
	CONSTRAINT "clients__tax_id_type__check" CHECK ("clients"."tax_id_type" in ('nif', 'eu_vat', 'passport', 'national_id', 'other')),
	CONSTRAINT "clients__language__check" CHECK ("clients"."language" in ('es', 'en'))
);
--> statement-breakpoint
ALTER TABLE "clients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"driver_id" uuid GENERATED ALWAYS AS (case when owner_type = 'driver' then owner_id end) STORED,
	"vehicle_id" uuid GENERATED ALWAYS AS (case when owner_type = 'vehicle' then owner_id end) STORED,
	"type" text NOT NULL,
	"number" text,
	"expiry" date NOT NULL,
	"authorization_kind" text,
	"file_id" uuid,
	"is_superseded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "documents__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "documents__owner_type__check" CHECK ("documents"."owner_type" in ('vehicle', 'driver')),
	CONSTRAINT "documents__type__check" CHECK ("documents"."type" in ('inspection', 'insurance', 'authorization', 'maintenance', 'licence', 'cap')),
	CONSTRAINT "documents__authorization_kind__check" CHECK ("documents"."authorization_kind" in ('vtc', 'taxi', 'vd'))
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "drivers" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"tax_id" text,
	"shifts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"default_vehicle_id" uuid,
	"notes" text,
	"pay_type" text DEFAULT 'none' NOT NULL,
	"pay_percentage" numeric(5, 2) DEFAULT 0 NOT NULL,
	"pay_per_service" numeric(14, 2) DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "drivers__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "drivers__pay_type__check" CHECK ("drivers"."pay_type" in ('none', 'percentage', 'fixed'))
);
--> statement-breakpoint
ALTER TABLE "drivers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "error_logs" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"screen" text NOT NULL,
	"message" text NOT NULL,
	"stack" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "error_logs__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "error_logs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "expenses" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"category" text NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"paid_by" text NOT NULL,
	"description" text,
	"receipt_file_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "expenses__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "expenses__category__check" CHECK ("expenses"."category" in ('fuel', 'toll', 'parking', 'other')),
	CONSTRAINT "expenses__paid_by__check" CHECK ("expenses"."paid_by" in ('driver', 'company'))
);
--> statement-breakpoint
ALTER TABLE "expenses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"purpose" text NOT NULL,
	"file_name" text NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	"thumbnail_url" text,
	"uploader_id" uuid,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "files__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "files__purpose__check" CHECK ("files"."purpose" in ('receipt', 'incident', 'document', 'logo'))
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "handovers" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"start_km" integer NOT NULL,
	"end_km" integer,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "handovers__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "handovers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "import_profiles" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"options" jsonb NOT NULL,
	CONSTRAINT "import_profiles__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "import_profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "imported_bookings" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"booking" jsonb NOT NULL,
	"is_tariff_price" boolean NOT NULL,
	CONSTRAINT "imported_bookings__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "imported_bookings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "imports" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"content" "bytea",
	"options" jsonb NOT NULL,
	"result" jsonb,
	CONSTRAINT "imports__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "imports__kind__check" CHECK ("imports"."kind" in ('services', 'drivers', 'vehicles', 'clients'))
);
--> statement-breakpoint
ALTER TABLE "imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incidents" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"text" text NOT NULL,
	"photo_file_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "incidents__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "incidents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_payments" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"invoice_id" uuid NOT NULL,
	"service_id" uuid,
	"date" date NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"method" text NOT NULL,
	CONSTRAINT "invoice_payments__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invoice_payments__method__check" CHECK ("invoice_payments"."method" in ('transfer', 'card', 'cash', 'prepaid', 'other'))
);
--> statement-breakpoint
ALTER TABLE "invoice_payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_chains" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_invoice" jsonb,
	"last_record" jsonb,
	CONSTRAINT "invoice_chains__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "invoice_chains" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoice_pdfs" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "invoice_pdfs__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "invoice_pdfs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoices" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer NOT NULL,
	"series" text NOT NULL,
	"number" integer NOT NULL,
	"full_number" text NOT NULL,
	"type" text NOT NULL,
	"tax_type" text NOT NULL,
	"language" text NOT NULL,
	"issue_date" date NOT NULL,
	"operation_date" date NOT NULL,
	"due_date" date NOT NULL,
	"issuer" jsonb NOT NULL,
	"client_id" uuid,
	"client" jsonb,
	"original_id" uuid,
	"original" jsonb,
	"reason" text,
	"notes" text,
	"lines" jsonb NOT NULL,
	"tax_breakdown" jsonb NOT NULL,
	"base" numeric(14, 2) NOT NULL,
	"vat" numeric(14, 2) NOT NULL,
	"total" numeric(14, 2) NOT NULL,
	"prev_full_number" text,
	"prev_hash" text NOT NULL,
	"hash" text NOT NULL,
	"content_hash" text,
	"search_text" text NOT NULL,
	"state" text DEFAULT 'issued' NOT NULL,
	"annulment_reason" text,
	"agency_id" uuid,
	"outstanding_amount" numeric(14, 2) DEFAULT 0 NOT NULL,
	"record_status" text,
	"needs_record_correction" boolean DEFAULT false NOT NULL,
	"emailed_at" timestamp (3) with time zone,
	CONSTRAINT "invoices__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invoices__type__check" CHECK ("invoices"."type" in ('F1', 'F2', 'F3', 'R1', 'R4', 'R5')),
	CONSTRAINT "invoices__state__check" CHECK ("invoices"."state" in ('issued', 'rectified', 'replaced', 'annulled'))
);
--> statement-breakpoint
ALTER TABLE "invoices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "link_tokens" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"purpose" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"encrypted_payload" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "link_tokens__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "link_tokens__purpose__check" CHECK ("link_tokens"."purpose" in ('invitation', 'password_reset', 'sso_request', 'sso_code', 'company_export', 'passenger_status'))
);
--> statement-breakpoint
ALTER TABLE "link_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "location_pings" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "location_pings__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "location_pings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "maintenance_entries" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"description" text,
	"odometer_km" integer,
	"cost" numeric(14, 2),
	"next_due_date" date,
	"next_due_km" integer,
	CONSTRAINT "maintenance_entries__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "maintenance_entries__kind__check" CHECK ("maintenance_entries"."kind" in ('scheduled', 'oil', 'tyres', 'brakes', 'repair', 'other'))
);
--> statement-breakpoint
ALTER TABLE "maintenance_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "maintenance_windows" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"notes" text,
	CONSTRAINT "maintenance_windows__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "maintenance_windows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "operations" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"user_id" uuid NOT NULL,
	"input" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'running' NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"result" jsonb,
	"error" jsonb,
	"is_cancel_requested" boolean DEFAULT false NOT NULL,
	"is_started" boolean DEFAULT false NOT NULL,
	CONSTRAINT "operations__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "operations__state__check" CHECK ("operations"."state" in ('running', 'succeeded', 'failed'))
);
--> statement-breakpoint
ALTER TABLE "operations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pending_deliveries" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"service_version" integer NOT NULL,
	"change" text NOT NULL,
	"known_start" timestamp (3) with time zone NOT NULL,
	"pending_since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pending_deliveries__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "pending_deliveries__change__check" CHECK ("pending_deliveries"."change" in ('assignment', 'update', 'removal'))
);
--> statement-breakpoint
ALTER TABLE "pending_deliveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "plans" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"state" text DEFAULT 'proposed' NOT NULL,
	"replan_unconfirmed" boolean NOT NULL,
	"seed" integer NOT NULL,
	"assignments" jsonb NOT NULL,
	"unassigned_services" jsonb NOT NULL,
	"empty_km" double precision NOT NULL,
	"baseline" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plans__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "plans__state__check" CHECK ("plans"."state" in ('proposed', 'applied', 'undone'))
);
--> statement-breakpoint
ALTER TABLE "plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "processed_requests" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "processed_requests__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "processed_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quotes" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"number" text NOT NULL,
	"issue_date" date NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"client_id" uuid NOT NULL,
	"agency_id" uuid,
	"kind" text DEFAULT 'transfer' NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"pickup" text NOT NULL,
	"dropoff" text NOT NULL,
	"passenger_name" text,
	"passenger_count" integer DEFAULT 1 NOT NULL,
	"price" numeric(14, 4) NOT NULL,
	"vat_rate" numeric(5, 2) NOT NULL,
	"valid_until" date NOT NULL,
	"notes" text,
	"sent_at" timestamp (3) with time zone,
	"sent_to" text,
	"send_request_id" uuid,
	CONSTRAINT "quotes__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "quotes__state__check" CHECK ("quotes"."state" in ('draft', 'sent', 'accepted', 'rejected')),
	CONSTRAINT "quotes__kind__check" CHECK ("quotes"."kind" in ('transfer', 'vtc', 'taxi'))
);
--> statement-breakpoint
ALTER TABLE "quotes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "platform"."rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"stage" integer NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"event_at" timestamp (3) with time zone NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	"is_email_pending" boolean NOT NULL,
	CONSTRAINT "reminders__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "reminders__kind__check" CHECK ("reminders"."kind" in ('service', 'document'))
);
--> statement-breakpoint
ALTER TABLE "reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "services" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"contract_number" text NOT NULL,
	"contracted_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"kind" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"pickup" text NOT NULL,
	"pickup_lat" double precision,
	"pickup_lng" double precision,
	"pickup_municipality_code" text,
	"dropoff" text NOT NULL,
	"dropoff_lat" double precision,
	"dropoff_lng" double precision,
	"dropoff_municipality_code" text,
	"farthest_address" text,
	"farthest_municipality_code" text,
	"duration_minutes" integer,
	"passengers" jsonb NOT NULL,
	"flight_number" text,
	"external_reference" text,
	"luggage_count" integer,
	"child_seat_count" integer,
	"notes" text,
	"office_notes" text,
	"price" numeric(14, 4),
	"vat_rate" numeric(5, 2) NOT NULL,
	"payment_method" text DEFAULT 'account' NOT NULL,
	"client_id" uuid,
	"agency_id" uuid,
	"commission_rate" numeric(5, 2),
	"quote_id" uuid,
	"transfer_request_id" uuid,
	"driver_id" uuid,
	"vehicle_id" uuid,
	"start_km" integer,
	"end_km" integer,
	"started_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"boarded_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"outcome" text,
	"collected_amount" numeric(14, 2),
	"former_assignments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"route_sheet_parties" jsonb,
	"route_sheet_hash" text,
	"vtc_state" jsonb,
	"is_vtc_required" boolean DEFAULT false NOT NULL,
	"vtc_status" text DEFAULT 'none' NOT NULL,
	"vtc_ref" text,
	"vtc_delayed_start" timestamp (3) with time zone,
	"vtc_failure" text,
	"vtc_missing_fields" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"vtc_due_at" timestamp (3) with time zone,
	"series_id" uuid,
	"decline_reason" text,
	"cancel_reason" text,
	"cancellation_fee" numeric(14, 4),
	"invoice_id" uuid,
	"needs_rectification" boolean DEFAULT false NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "services__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "services__state__check" CHECK ("services"."state" in ('draft', 'assigned', 'confirmed', 'started', 'closed', 'cancelled')),
	CONSTRAINT "services__outcome__check" CHECK ("services"."outcome" in ('completed', 'no_show')),
	CONSTRAINT "services__kind__check" CHECK ("services"."kind" in ('transfer', 'vtc', 'taxi')),
	CONSTRAINT "services__payment_method__check" CHECK ("services"."payment_method" in ('account', 'prepaid', 'cash', 'card')),
	CONSTRAINT "services__vtc_status__check" CHECK ("services"."vtc_status" in ('none', 'sent', 'failed'))
);
--> statement-breakpoint
ALTER TABLE "services" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_id" uuid,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_superseded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "refresh_tokens__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "settlement_items" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"settlement_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"source_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"contract_number" text NOT NULL,
	"external_reference" text,
	"start" timestamp (3) with time zone NOT NULL,
	"pickup" text NOT NULL,
	"dropoff" text NOT NULL,
	"expense_category" text,
	"base_amount" numeric(14, 4) NOT NULL,
	"rate" numeric(5, 2),
	"amount" numeric(14, 2) NOT NULL,
	"is_adjustment" boolean NOT NULL,
	CONSTRAINT "settlement_items__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "settlement_items__kind__check" CHECK ("settlement_items"."kind" in ('commission', 'pay', 'expense', 'cash'))
);
--> statement-breakpoint
ALTER TABLE "settlement_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "settlements" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" text NOT NULL,
	"request_id" uuid NOT NULL,
	"party_type" text NOT NULL,
	"party_id" uuid NOT NULL,
	"driver_id" uuid GENERATED ALWAYS AS (case when party_type = 'driver' then party_id end) STORED,
	"agency_id" uuid GENERATED ALWAYS AS (case when party_type = 'agency' then party_id end) STORED,
	"party_name" text NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"subtotals" jsonb NOT NULL,
	"total" numeric(14, 2) NOT NULL,
	"state" text DEFAULT 'issued' NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"paid_date" date,
	"void_reason" text,
	CONSTRAINT "settlements__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "settlements__party_type__check" CHECK ("settlements"."party_type" in ('driver', 'agency')),
	CONSTRAINT "settlements__state__check" CHECK ("settlements"."state" in ('issued', 'paid', 'voided'))
);
--> statement-breakpoint
ALTER TABLE "settlements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sso_connections" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"client_id" text NOT NULL,
	"encrypted_client_secret" text NOT NULL,
	CONSTRAINT "sso_connections__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sso_connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "saved_addresses" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"address" text NOT NULL,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"lookup_keys" text[] DEFAULT '{}' NOT NULL,
	"municipality_code" text,
	"lat" double precision,
	"lng" double precision,
	"zone_id" uuid,
	CONSTRAINT "saved_addresses__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "saved_addresses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tariffs" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"origin_zone_id" uuid NOT NULL,
	"destination_zone_id" uuid NOT NULL,
	"is_bidirectional" boolean DEFAULT true NOT NULL,
	"client_id" uuid,
	"agency_id" uuid,
	"price_bands" jsonb NOT NULL,
	"duration_minutes" integer,
	"night_surcharge_rate" numeric(5, 2) DEFAULT 0 NOT NULL,
	"night_start_time" text DEFAULT '22:00' NOT NULL,
	"night_end_time" text DEFAULT '06:00' NOT NULL,
	"child_seat_price" numeric(14, 4),
	"extra_luggage_price" numeric(14, 4),
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "tariffs__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "tariffs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "zones" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"municipality_codes" text[] DEFAULT '{}' NOT NULL,
	"airport_codes" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "zones__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "zones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transfer_requests" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"agency_id" uuid NOT NULL,
	"requested_by_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"pickup" text NOT NULL,
	"dropoff" text NOT NULL,
	"passenger_name" text NOT NULL,
	"passenger_phone" text,
	"passenger_count" integer NOT NULL,
	"flight_number" text,
	"external_reference" text,
	"luggage_count" integer,
	"child_seat_count" integer,
	"notes" text,
	"outbound_request_id" uuid,
	"return_request_id" uuid,
	"amendment" jsonb,
	"amended_by_id" uuid,
	"answer_kind" text,
	"answer_reason" text,
	"answered_at" timestamp (3) with time zone,
	CONSTRAINT "transfer_requests__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "transfer_requests__state__check" CHECK ("transfer_requests"."state" in ('pending', 'accepted', 'declined', 'withdrawn')),
	CONSTRAINT "transfer_requests__answer_kind__check" CHECK ("transfer_requests"."answer_kind" in ('accepted', 'declined', 'change_accepted', 'change_declined', 'cancellation_accepted', 'cancellation_declined', 'rescheduled', 'cancelled'))
);
--> statement-breakpoint
ALTER TABLE "transfer_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"driver_id" uuid,
	"agency_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"sso_issuer" text,
	"sso_subject" text,
	"activated_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	"language" text DEFAULT 'es' NOT NULL,
	"expiry_email_date" date,
	CONSTRAINT "users__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "users__role__check" CHECK ("users"."role" in ('admin', 'dispatcher', 'driver', 'partner')),
	CONSTRAINT "users__language__check" CHECK ("users"."language" in ('es', 'en'))
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vehicles" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"plate" text NOT NULL,
	"model" text NOT NULL,
	"seats" integer NOT NULL,
	"notes" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "vehicles__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "vehicles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verifactu_queues" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"wait_seconds" integer DEFAULT 60 NOT NULL,
	"next_submission_at" timestamp (3) with time zone,
	"lease_expires_at" timestamp (3) with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"failure" text,
	"failure_message" text,
	CONSTRAINT "verifactu_queues__pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "verifactu_queues" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verifactu_records" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer NOT NULL,
	"invoice_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"issuer_tax_id" text NOT NULL,
	"full_number" text NOT NULL,
	"issue_date" text NOT NULL,
	"invoice_type" text,
	"tax_total" text,
	"total" text,
	"prev_record_hash" text NOT NULL,
	"generated_at" text NOT NULL,
	"record_hash" text NOT NULL,
	"xml" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"unanswered_attempt_count" integer DEFAULT 0 NOT NULL,
	"error_code" text,
	"error_message" text,
	"receipt_code" text,
	CONSTRAINT "verifactu_records__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "verifactu_records__kind__check" CHECK ("verifactu_records"."kind" in ('registration', 'correction', 'annulment')),
	CONSTRAINT "verifactu_records__status__check" CHECK ("verifactu_records"."status" in ('pending', 'accepted', 'accepted_with_errors', 'rejected'))
);
--> statement-breakpoint
ALTER TABLE "verifactu_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vtc_attempts" (
	"company_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"user_id" uuid,
	"operation" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"data" jsonb,
	"reference" text,
	"is_pending" boolean NOT NULL,
	"failure" text,
	"result_code" text,
	"error_id" text,
	CONSTRAINT "vtc_attempts__pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "vtc_attempts__operation__check" CHECK ("vtc_attempts"."operation" in ('register', 'start', 'modify', 'cancel', 'query'))
);
--> statement-breakpoint
ALTER TABLE "vtc_attempts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_reviews" ADD CONSTRAINT "action_reviews_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_reviews" ADD CONSTRAINT "action_reviews__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_reviews" ADD CONSTRAINT "action_reviews__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_reviews" ADD CONSTRAINT "action_reviews__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "action_reviews" ADD CONSTRAINT "action_reviews__resolver_id__fk" FOREIGN KEY ("company_id","resolver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_dismissals" ADD CONSTRAINT "alert_dismissals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries__user_id__fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agencies" ADD CONSTRAINT "agencies_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agencies" ADD CONSTRAINT "agencies__billing_client_id__fk" FOREIGN KEY ("company_id","billing_client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents__file_id__fk" FOREIGN KEY ("company_id","file_id") REFERENCES "public"."files"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers__default_vehicle_id__fk" FOREIGN KEY ("company_id","default_vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "error_logs" ADD CONSTRAINT "error_logs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "error_logs" ADD CONSTRAINT "error_logs__user_id__fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses__receipt_file_id__fk" FOREIGN KEY ("company_id","receipt_file_id") REFERENCES "public"."files"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files__uploader_id__fk" FOREIGN KEY ("company_id","uploader_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_profiles" ADD CONSTRAINT "import_profiles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_profiles" ADD CONSTRAINT "import_profiles__id__fk" FOREIGN KEY ("company_id","id") REFERENCES "public"."agencies"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_bookings" ADD CONSTRAINT "imported_bookings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_bookings" ADD CONSTRAINT "imported_bookings__id__fk" FOREIGN KEY ("company_id","id") REFERENCES "public"."services"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents__photo_file_id__fk" FOREIGN KEY ("company_id","photo_file_id") REFERENCES "public"."files"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_payments" ADD CONSTRAINT "invoice_payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_payments" ADD CONSTRAINT "invoice_payments__invoice_id__fk" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_payments" ADD CONSTRAINT "invoice_payments__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_chains" ADD CONSTRAINT "invoice_chains_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_pdfs" ADD CONSTRAINT "invoice_pdfs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices__client_id__fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_tokens" ADD CONSTRAINT "link_tokens_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_entries" ADD CONSTRAINT "maintenance_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_entries" ADD CONSTRAINT "maintenance_entries__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_windows" ADD CONSTRAINT "maintenance_windows_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_windows" ADD CONSTRAINT "maintenance_windows__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operations" ADD CONSTRAINT "operations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processed_requests" ADD CONSTRAINT "processed_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes__client_id__fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders__user_id__fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__client_id__fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__vehicle_id__fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__invoice_id__fk" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__quote_id__fk" FOREIGN KEY ("company_id","quote_id") REFERENCES "public"."quotes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services__transfer_request_id__fk" FOREIGN KEY ("company_id","transfer_request_id") REFERENCES "public"."transfer_requests"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens__session_id__fk" FOREIGN KEY ("company_id","session_id") REFERENCES "public"."sessions"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions__user_id__fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_items" ADD CONSTRAINT "settlement_items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_items" ADD CONSTRAINT "settlement_items__settlement_id__fk" FOREIGN KEY ("company_id","settlement_id") REFERENCES "public"."settlements"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_items" ADD CONSTRAINT "settlement_items__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_connections" ADD CONSTRAINT "sso_connections_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_addresses" ADD CONSTRAINT "saved_addresses_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_addresses" ADD CONSTRAINT "saved_addresses__zone_id__fk" FOREIGN KEY ("company_id","zone_id") REFERENCES "public"."zones"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs__origin_zone_id__fk" FOREIGN KEY ("company_id","origin_zone_id") REFERENCES "public"."zones"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs__destination_zone_id__fk" FOREIGN KEY ("company_id","destination_zone_id") REFERENCES "public"."zones"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs__client_id__fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tariffs" ADD CONSTRAINT "tariffs__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "zones" ADD CONSTRAINT "zones_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD CONSTRAINT "transfer_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD CONSTRAINT "transfer_requests__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD CONSTRAINT "transfer_requests__requested_by_id__fk" FOREIGN KEY ("company_id","requested_by_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_requests" ADD CONSTRAINT "transfer_requests__amended_by_id__fk" FOREIGN KEY ("company_id","amended_by_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users__driver_id__fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."drivers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users__agency_id__fk" FOREIGN KEY ("company_id","agency_id") REFERENCES "public"."agencies"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifactu_queues" ADD CONSTRAINT "verifactu_queues_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifactu_records" ADD CONSTRAINT "verifactu_records_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifactu_records" ADD CONSTRAINT "verifactu_records__invoice_id__fk" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vtc_attempts" ADD CONSTRAINT "vtc_attempts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vtc_attempts" ADD CONSTRAINT "vtc_attempts__service_id__fk" FOREIGN KEY ("company_id","service_id") REFERENCES "public"."services"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vtc_attempts" ADD CONSTRAINT "vtc_attempts__user_id__fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "absences__driver_id_end_date__index" ON "absences" USING btree ("company_id","driver_id","end_date");--> statement-breakpoint
CREATE INDEX "action_reviews__service_id__index" ON "action_reviews" USING btree ("company_id","service_id");--> statement-breakpoint
CREATE INDEX "action_reviews__state_sequence_number__index" ON "action_reviews" USING btree ("company_id","state","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_dismissals__audience_id_alert_id__unique" ON "alert_dismissals" USING btree ("company_id","audience_id","alert_id");--> statement-breakpoint
CREATE INDEX "audit_entries__sequence_number_category__logged" ON "audit_entries" USING btree ("company_id","sequence_number","category") WHERE "audit_entries"."category" is not null;--> statement-breakpoint
CREATE INDEX "audit_entries__entity_id_sequence_number__index" ON "audit_entries" USING btree ("company_id","entity_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "counters__name__unique" ON "counters" USING btree ("company_id","name");--> statement-breakpoint
CREATE INDEX "clients__name_id__index" ON "clients" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "documents__owner_id__index" ON "documents" USING btree ("company_id","owner_id");--> statement-breakpoint
CREATE INDEX "documents__owner_id_type_expiry__current" ON "documents" USING btree ("company_id","owner_id","type","expiry") WHERE not "documents"."is_superseded";--> statement-breakpoint
CREATE INDEX "documents__expiry__current" ON "documents" USING btree ("company_id","expiry") WHERE not "documents"."is_superseded";--> statement-breakpoint
CREATE INDEX "documents__file_id__set" ON "documents" USING btree ("company_id","file_id") WHERE "documents"."file_id" is not null;--> statement-breakpoint
CREATE INDEX "error_logs__at_id__index" ON "error_logs" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "expenses__service_id__index" ON "expenses" USING btree ("company_id","service_id");--> statement-breakpoint
CREATE INDEX "expenses__receipt_file_id__index" ON "expenses" USING btree ("company_id","receipt_file_id");--> statement-breakpoint
CREATE INDEX "expenses__driver_id__index" ON "expenses" USING btree ("company_id","driver_id");--> statement-breakpoint
CREATE INDEX "handovers__service_id__index" ON "handovers" USING btree ("company_id","service_id");--> statement-breakpoint
CREATE INDEX "handovers__vehicle_id__index" ON "handovers" USING btree ("company_id","vehicle_id");--> statement-breakpoint
CREATE INDEX "imported_bookings__start__index" ON "imported_bookings" USING btree ("company_id","start");--> statement-breakpoint
CREATE INDEX "incidents__service_id__index" ON "incidents" USING btree ("company_id","service_id");--> statement-breakpoint
CREATE INDEX "incidents__photo_file_id__index" ON "incidents" USING btree ("company_id","photo_file_id");--> statement-breakpoint
CREATE INDEX "incidents__received_at__index" ON "incidents" USING btree ("company_id","received_at");--> statement-breakpoint
CREATE INDEX "invoice_payments__invoice_id__index" ON "invoice_payments" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoice_payments__service_id__unique" ON "invoice_payments" USING btree ("company_id","service_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices__sequence_number__unique" ON "invoices" USING btree ("company_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices__series_number__unique" ON "invoices" USING btree ("company_id","series","number");--> statement-breakpoint
CREATE INDEX "invoices__issue_date_sequence_number__index" ON "invoices" USING btree ("company_id","issue_date","sequence_number");--> statement-breakpoint
CREATE INDEX "invoices__client_id_issue_date__set" ON "invoices" USING btree ("company_id","client_id","issue_date") WHERE "invoices"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices__agency_id_issue_date__set" ON "invoices" USING btree ("company_id","agency_id","issue_date") WHERE "invoices"."agency_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices__original_id__set" ON "invoices" USING btree ("company_id","original_id") WHERE "invoices"."original_id" is not null;--> statement-breakpoint
CREATE INDEX "invoices__due_date__unpaid" ON "invoices" USING btree ("company_id","due_date") WHERE "invoices"."outstanding_amount" > 0;--> statement-breakpoint
CREATE INDEX "invoices__issue_date__correction" ON "invoices" USING btree ("company_id","issue_date") WHERE "invoices"."needs_record_correction";--> statement-breakpoint
CREATE UNIQUE INDEX "link_tokens__token_hash__unique" ON "link_tokens" USING btree ("company_id","token_hash");--> statement-breakpoint
CREATE INDEX "link_tokens__subject_id__index" ON "link_tokens" USING btree ("company_id","subject_id");--> statement-breakpoint
CREATE UNIQUE INDEX "location_pings__driver_id_at__unique" ON "location_pings" USING btree ("company_id","driver_id","at");--> statement-breakpoint
CREATE INDEX "maintenance_entries__vehicle_id_kind_date__index" ON "maintenance_entries" USING btree ("company_id","vehicle_id","kind","date");--> statement-breakpoint
CREATE INDEX "maintenance_windows__vehicle_id_end__index" ON "maintenance_windows" USING btree ("company_id","vehicle_id","end");--> statement-breakpoint
CREATE UNIQUE INDEX "pending_deliveries__driver_id_service_id__unique" ON "pending_deliveries" USING btree ("company_id","driver_id","service_id");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes__number__unique" ON "quotes" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "quotes__client_id__index" ON "quotes" USING btree ("company_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reminders__target_id_user_id_stage__unique" ON "reminders" USING btree ("company_id","target_id","user_id","stage");--> statement-breakpoint
CREATE INDEX "reminders__user_id_due_at__index" ON "reminders" USING btree ("company_id","user_id","due_at");--> statement-breakpoint
CREATE INDEX "reminders__due_at__unsent" ON "reminders" USING btree ("due_at") WHERE not "reminders"."sent";--> statement-breakpoint
CREATE INDEX "reminders__due_at__email" ON "reminders" USING btree ("due_at") WHERE "reminders"."is_email_pending";--> statement-breakpoint
CREATE UNIQUE INDEX "services__transfer_request_id__unique" ON "services" USING btree ("company_id","transfer_request_id") WHERE "services"."transfer_request_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "services__quote_id__unique" ON "services" USING btree ("company_id","quote_id") WHERE "services"."quote_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "services__contract_number__unique" ON "services" USING btree ("company_id","contract_number");--> statement-breakpoint
CREATE UNIQUE INDEX "services__vtc_ref__unique" ON "services" USING btree ("company_id","vtc_ref") WHERE "services"."vtc_ref" is not null;--> statement-breakpoint
CREATE INDEX "services__vtc_due_at__set" ON "services" USING btree ("company_id","vtc_due_at") WHERE "services"."vtc_due_at" is not null;--> statement-breakpoint
CREATE INDEX "services__start__vtc_issue" ON "services" USING btree ("company_id","start") WHERE ("services"."vtc_failure" is not null or ("services"."vtc_state" ->> 'mayHaveDuplicate') = 'true');--> statement-breakpoint
CREATE INDEX "services__start_id__index" ON "services" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "services__driver_id_start__index" ON "services" USING btree ("company_id","driver_id","start");--> statement-breakpoint
CREATE INDEX "services__vehicle_id_start__index" ON "services" USING btree ("company_id","vehicle_id","start");--> statement-breakpoint
CREATE INDEX "services__client_id_start__set" ON "services" USING btree ("company_id","client_id","start") WHERE "services"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "services__agency_id_start__set" ON "services" USING btree ("company_id","agency_id","start") WHERE "services"."agency_id" is not null;--> statement-breakpoint
CREATE INDEX "services__external_reference__set" ON "services" USING btree ("company_id","external_reference") WHERE "services"."external_reference" is not null;--> statement-breakpoint
CREATE INDEX "services__start__declined" ON "services" USING btree ("company_id","start") WHERE "services"."decline_reason" is not null;--> statement-breakpoint
CREATE INDEX "services__invoice_id__set" ON "services" USING btree ("company_id","invoice_id") WHERE "services"."invoice_id" is not null;--> statement-breakpoint
CREATE INDEX "services__start__rectification" ON "services" USING btree ("company_id","start") WHERE "services"."needs_rectification";--> statement-breakpoint
CREATE INDEX "services__series_id_start__set" ON "services" USING btree ("company_id","series_id","start") WHERE "services"."series_id" is not null;--> statement-breakpoint
CREATE INDEX "services__driver_id_start__open" ON "services" USING btree ("company_id","driver_id","start") WHERE "services"."state" in ('assigned', 'confirmed', 'started');--> statement-breakpoint
CREATE INDEX "services__driver_id_vehicle_id__started" ON "services" USING btree ("company_id","driver_id","vehicle_id") WHERE "services"."state" in ('started');--> statement-breakpoint
CREATE INDEX "services__vehicle_id_start__closed" ON "services" USING btree ("company_id","vehicle_id","start") WHERE "services"."state" in ('closed');--> statement-breakpoint
CREATE UNIQUE INDEX "refresh_tokens__token_hash__unique" ON "refresh_tokens" USING btree ("company_id","token_hash");--> statement-breakpoint
CREATE INDEX "refresh_tokens__session_id_is_superseded__index" ON "refresh_tokens" USING btree ("company_id","session_id","is_superseded");--> statement-breakpoint
CREATE INDEX "sessions__user_id__index" ON "sessions" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "settlement_items__settlement_id_position__unique" ON "settlement_items" USING btree ("company_id","settlement_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "settlements__number__unique" ON "settlements" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "settlements__party_id_number__index" ON "settlements" USING btree ("company_id","party_id","number");--> statement-breakpoint
CREATE INDEX "settlements__request_id__index" ON "settlements" USING btree ("company_id","request_id");--> statement-breakpoint
CREATE INDEX "tariffs__origin_zone_id_destination_zone_id__index" ON "tariffs" USING btree ("company_id","origin_zone_id","destination_zone_id");--> statement-breakpoint
CREATE UNIQUE INDEX "zones__name__unique" ON "zones" USING btree ("company_id","name");--> statement-breakpoint
CREATE INDEX "transfer_requests__start_id__index" ON "transfer_requests" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "transfer_requests__agency_id_start_id__index" ON "transfer_requests" USING btree ("company_id","agency_id","start","id");--> statement-breakpoint
CREATE INDEX "transfer_requests__agency_id_answered_at__index" ON "transfer_requests" USING btree ("company_id","agency_id","answered_at");--> statement-breakpoint
CREATE INDEX "transfer_requests__start_id__pending" ON "transfer_requests" USING btree ("company_id","start","id") WHERE ("transfer_requests"."state" = 'pending' or "transfer_requests"."amendment" is not null);--> statement-breakpoint
CREATE UNIQUE INDEX "users__email__unique" ON "users" USING btree ("company_id","email");--> statement-breakpoint
CREATE UNIQUE INDEX "users__driver_id__unique" ON "users" USING btree ("company_id","driver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users__sso_issuer_sso_subject__unique" ON "users" USING btree ("company_id","sso_issuer","sso_subject");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles__plate__unique" ON "vehicles" USING btree ("company_id","plate");--> statement-breakpoint
CREATE UNIQUE INDEX "verifactu_records__sequence_number__unique" ON "verifactu_records" USING btree ("company_id","sequence_number");--> statement-breakpoint
CREATE INDEX "verifactu_records__invoice_id_sequence_number__index" ON "verifactu_records" USING btree ("company_id","invoice_id","sequence_number");--> statement-breakpoint
CREATE INDEX "verifactu_records__sequence_number__pending" ON "verifactu_records" USING btree ("company_id","sequence_number") WHERE "verifactu_records"."status" in ('pending');--> statement-breakpoint
CREATE INDEX "vtc_attempts__service_id_at__index" ON "vtc_attempts" USING btree ("company_id","service_id","at");--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "absences" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "action_reviews" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "alert_dismissals" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "audit_entries" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "certificates" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "companies" AS PERMISSIVE FOR ALL TO public USING (id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "counters" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "agencies" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "clients" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "documents" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "drivers" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "error_logs" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "expenses" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "files" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "handovers" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "import_profiles" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "imported_bookings" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "imports" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "incidents" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "invoice_payments" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "invoice_chains" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "invoice_pdfs" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "invoices" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "link_tokens" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "location_pings" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "maintenance_entries" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "maintenance_windows" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "operations" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "pending_deliveries" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "plans" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "processed_requests" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "quotes" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "reminders" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "services" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "refresh_tokens" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "settlement_items" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "settlements" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sso_connections" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "saved_addresses" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "tariffs" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "zones" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "transfer_requests" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "users" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "vehicles" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "verifactu_queues" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "verifactu_records" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "vtc_attempts" AS PERMISSIVE FOR ALL TO public USING (company_id = nullif(current_setting('app.company_id', true), '')::uuid);