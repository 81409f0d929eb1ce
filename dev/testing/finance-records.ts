import type { FileContent } from "@traslia/shared/contract/core/binary";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import { readSheet } from "read-excel-file/node";
import type { TestCompany } from "./test-company";
import { addTestService, advanceTestService, type TestDriver } from "./test-records";

/** A service that `driver` has driven for 60 km and closed. */
export async function addClosedTestService(
  company: TestCompany,
  driver: TestDriver,
  { collectedAmount, ...fields }: Parameters<typeof addTestService>[1] & { collectedAmount?: number },
): Promise<Service> {
  const { id, start } = await addTestService(company, { ...driver.assignment, ...fields });
  await advanceTestService(driver, id, "started");
  await driver.call(serviceEndpoints.performAction, {
    params: { id },
    body: { type: "close", occurredAt: start, endKm: 1060, collectedAmount },
  });
  return company.admin.call(serviceEndpoints.get, { params: { id } });
}

/** The rows of an exported table, keyed by heading. */
export async function readExportedRows({ bytes }: Pick<FileContent, "bytes">): Promise<Record<string, unknown>[]> {
  const [headings = [], ...rows] = await readSheet(Buffer.from(bytes));
  return rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
}
