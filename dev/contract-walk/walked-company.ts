import type { Role } from "@traslia/shared/domain/permissions";
import { addDays, DEFAULT_TIME_ZONE, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { addMonths, getMonthPeriod } from "@traslia/shared/domain/time/month";
import { DEMO_EMAILS } from "../demo/demo-logins";
import type { LocalServer } from "../server/start-local-server";
import { findRecordId, type RowsByTable } from "../testing/id-probes";
import { signInTestUser, type TestCompany, type TestUser } from "../testing/test-company";
import { selectSampleRows } from "./select-sample-rows";

/** A demo company, with or without a history, to which a walk of the contract sends its requests. */
export type WalkedCompany = TestCompany & {
  driver: TestUser;
  partner: TestUser;
  sampleRows: RowsByTable;
  today: string;
  previousMonth: { from: string; to: string };
  /** The number of records in a batch write. */
  batchSize: number;
  /** Returns a future date without services, different at each call. */
  allocateDate: () => string;
};

export async function loadWalkedCompany(server: LocalServer, code: string, batchSize = 1): Promise<WalkedCompany> {
  const signIn = (role: Role): Promise<TestUser> => signInTestUser(server, code, DEMO_EMAILS[role]);
  const [admin, driver, partner] = await Promise.all([signIn("admin"), signIn("driver"), signIn("partner")]);
  const company = { id: admin.user.companyId, code, server, admin, driver, partner };
  const today = getLocalDate(server.clock.now(), DEFAULT_TIME_ZONE);
  const sampleRows = await selectSampleRows(company);
  // The driver and their vehicle must be assignable on every allocated date.
  await server.dependencies.pool.query(
    "update documents set expiry = '2090-01-01' where not is_superseded and owner_id in ($1, $2)",
    [driver.user.driverId, findRecordId(sampleRows, "vehicleId")],
  );
  let dayOffset = 30;
  return {
    ...company,
    sampleRows,
    today,
    previousMonth: getMonthPeriod(addMonths(today, -1)),
    batchSize,
    allocateDate: () => addDays(today, (dayOffset += 1)),
  };
}
