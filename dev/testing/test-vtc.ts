import { companyEndpoints } from "@traslia/shared/contract/company";
import type { LocalServer } from "../server/start-local-server";
import { runScheduledJobs } from "./run-jobs";
import type { TestCompany } from "./test-company";
import { installTestCertificate } from "./test-invoices";

/** Gives `company` the address, and unless disabled the certificate, that the VTC register needs. */
export async function setUpVtc(
  company: TestCompany,
  { hasCertificate = true, isVtcAutomatic = true } = {},
): Promise<TestCompany> {
  await company.admin.call(companyEndpoints.update, { body: { address: "Calle Larios 1, Málaga", isVtcAutomatic } });
  if (hasCertificate) await installTestCertificate(company);
  return company;
}

/** Advances the clock by `elapsedMs` and makes the background calls that are due by then. */
export function runDueVtcCalls(server: LocalServer, elapsedMs = 0): Promise<void> {
  server.clock.advanceTime(elapsedMs);
  return runScheduledJobs(server, ["vtc-due"]);
}
