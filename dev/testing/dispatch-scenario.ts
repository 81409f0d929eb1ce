import type { LocalServer } from "../server/start-local-server";
import { createTestCompany, type TestCompany, type TestUser } from "./test-company";
import { addTestDriver, type TestDriver } from "./test-records";

type DispatchScenario = TestDriver["assignment"] & { company: TestCompany; admin: TestUser; driver: TestDriver };

/** A new company with one driver. Sets the clock to two hours before the default test service. */
export async function createDispatchScenario(server: LocalServer): Promise<DispatchScenario> {
  server.clock.setTime("2027-08-07T10:00+02:00");
  const company = await createTestCompany(server);
  const driver = await addTestDriver(company);
  return { company, admin: company.admin, driver, ...driver.assignment };
}
