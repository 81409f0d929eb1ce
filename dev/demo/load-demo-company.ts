import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { runInTenantTransaction } from "@traslia/api/db/tenant-transaction";
import type { Dependencies } from "@traslia/api/dependencies";
import { updateCompany } from "@traslia/api/repositories/companies";
import { findCompanyByCode } from "@traslia/api/repositories/cross-tenant";
import { createCompany } from "@traslia/api/use-cases/companies/create-company";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { loadDemoCustomers } from "./demo-customers";
import { loadDemoDeliveries } from "./demo-deliveries";
import { loadDemoDriverRecords } from "./demo-driver-records";
import { loadDemoErrorLogs } from "./demo-error-logs";
import { loadDemoFleet } from "./demo-fleet";
import { loadDemoImport } from "./demo-imports";
import { loadDemoInvoices } from "./demo-invoices";
import { DEMO_COMPANY_CODE, DEMO_EMAILS, DEMO_PASSWORD } from "./demo-logins";
import { loadDemoPings } from "./demo-pings";
import { addDemoLogo } from "./demo-logo";
import { loadDemoPlan } from "./demo-plan";
import { loadDemoQuotes } from "./demo-quotes";
import { loadDemoRequests } from "./demo-requests";
import { loadDemoDay } from "./demo-services";
import { loadDemoPayTerms, loadDemoSettlements } from "./demo-settlements";
import { loadDemoTariffs } from "./demo-tariffs";
import { loadDemoUsers } from "./demo-users";

const COMPANY = {
  name: "Costa Transfers S.L.",
  taxId: "B12345674",
  adminName: "Carmen Aguilar",
  adminEmail: DEMO_EMAILS.admin,
  adminPassword: DEMO_PASSWORD,
};

const COMPANY_SETTINGS = {
  address: "Avenida del Comandante García Morato 12, 29004 Málaga",
  phone: "+34951000100",
  email: "reservas@costa.example",
};

async function loadDemoRecords(context: TenantContext): Promise<void> {
  context.company = await updateCompany(context, { ...COMPANY_SETTINGS, logoFileId: await addDemoLogo(context) });
  await loadDemoFleet(context);
  await loadDemoPayTerms(context);
  await loadDemoCustomers(context);
  await loadDemoTariffs(context);
  await loadDemoImport(context);
  await loadDemoUsers(context);
  await loadDemoErrorLogs(context);
}

/**
 * Creates the demo company if it is missing and brings its services up to date, `dayRange` days either side of today.
 * Returns the company's id.
 */
export async function loadDemoCompany(
  dependencies: Dependencies,
  { code = DEMO_COMPANY_CODE, dayRange = 21 } = {},
): Promise<string> {
  const company = await findCompanyByCode(dependencies.pool, code);
  const companyId = company?.id ?? (await createCompany(dependencies, { ...COMPANY, code }));

  await runInTenantTransaction(dependencies, { companyId }, async (context) => {
    const isFirstLoad = context.company.version === 1;
    if (isFirstLoad) await loadDemoRecords(context);

    const today = getToday(context);
    for (let offset = -dayRange; offset <= dayRange; offset += 1) await loadDemoDay(context, addDays(today, offset));
    await loadDemoRequests(context);
    await loadDemoDeliveries(context);
    await loadDemoPings(context);
    if (isFirstLoad) await loadDemoDriverRecords(context);
    if (isFirstLoad) await loadDemoPlan(context, addDays(today, 1));
    await loadDemoQuotes(context);
    await loadDemoSettlements(context, dayRange);
  });
  await loadDemoInvoices(dependencies, companyId);
  return companyId;
}
