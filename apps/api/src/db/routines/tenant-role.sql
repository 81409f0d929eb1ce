-- Roles belong to the cluster and are absent from a dump, so every start creates the role and its grants.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'traslia_tenant') THEN
    CREATE ROLE traslia_tenant NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL; -- Created concurrently from another database of the cluster.
END $$;

DO $$
BEGIN
  SET LOCAL ROLE traslia_tenant;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT traslia_tenant TO CURRENT_USER;
END $$;

GRANT USAGE ON SCHEMA public TO traslia_tenant;
GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO traslia_tenant;
