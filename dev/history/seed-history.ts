import { readFile } from "node:fs/promises";
import pMap from "p-map";
import type { LocalServer } from "../server/start-local-server";

export type HistoryProfile = {
  companyId: string;
  servicesPerDay: number;
  dayCount: number;
  /** The number of past days whose services also get route sheets, audit entries, register calls and pings. */
  loggedDayCount: number;
};

type HistoryOptions = {
  /** A demo company, whose closed services supply the routes and passengers. */
  templateCompanyId: string;
  profiles: HistoryProfile[];
  /** By default in sequence, as the foreign keys require. */
  runInserts?: (inserts: (() => Promise<void>)[]) => Promise<unknown>;
};

const INSERT_SCRIPT_NAMES = [
  "invoices",
  "bookings",
  "services",
  "settlements",
  "service-logs",
  "service-records",
  "pings",
];

/** Generates, inside the database, past and future services with their rows in every table that grows with them. */
export async function seedHistory(
  { dependencies: { pool }, clock }: LocalServer,
  { templateCompanyId, profiles, runInserts = runInSequence }: HistoryOptions,
): Promise<void> {
  async function runScript(name: string): Promise<void> {
    const script = await readFile(new URL(`${name}.sql`, import.meta.url), "utf8");
    await pool.query(`set local work_mem = '256MB'; set local jit = off; ${script}`);
  }

  // `settlements.sql` marks only the services that it leaves unsettled.
  const switchMarkTriggers = (action: "enable" | "disable"): Promise<unknown> =>
    pool.query(`alter table services ${action} trigger mark_inserted_service_unsettled;
      alter table expenses ${action} trigger mark_expense_unsettled`);

  await pool.query("create schema history");
  await pool.query(
    `create table history.profiles (company_id, services_per_day, day_count, logged_day_count, template_company_id, now) as
    select *, $2::uuid, $3::timestamptz
    from json_to_recordset($1) as ("companyId" uuid, "servicesPerDay" int, "dayCount" int, "loggedDayCount" int)`,
    [JSON.stringify(profiles), templateCompanyId, clock.now()],
  );
  await runScript("parties");
  await runScript("trips");
  await switchMarkTriggers("disable");
  await runInserts(INSERT_SCRIPT_NAMES.map((name) => () => runScript(name)));
  await switchMarkTriggers("enable");
  await pool.query("drop schema history cascade");
}

function runInSequence(inserts: (() => Promise<void>)[]): Promise<unknown> {
  return pMap(inserts, (insert) => insert(), { concurrency: 1 });
}
