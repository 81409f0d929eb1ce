import type { companyEndpoints } from "@traslia/shared/contract/company";
import type { EndpointInput } from "@traslia/shared/contract/core/endpoint";
import type { CompanyRow } from "../../db/schema/companies";
import type { TenantContext } from "../../db/tenant-context";
import { assertKnownMunicipality } from "../../gazetteer/assert-known-municipality";
import { updateCompany } from "../../repositories/companies";
import { assertAttachableFile } from "../files/file-access";
import { assertInvoicingSettingsChange } from "../invoices/check-invoicing-settings";
import { requestReminderPass } from "../reminders/request-reminder-pass";
import { refreshRouteSheets } from "../route-sheets/refresh-route-sheets";
import { resumeVtcCommunication } from "../vtc/resume-vtc-communication";
import { locateDepot } from "./locate-depot";

type CompanyChanges = EndpointInput<typeof companyEndpoints.update>["body"];

export async function updateCompanySettings(
  context: TenantContext,
  { depot, ...changes }: CompanyChanges,
): Promise<CompanyRow> {
  assertKnownMunicipality("municipalityCode", changes.municipalityCode);
  await assertInvoicingSettingsChange(context, changes);
  await requestReminderPass(context);
  await assertAttachableFile(context, changes.logoFileId, "logo");
  const company = await updateCompany(context, { ...changes, depot: depot && (await locateDepot(context, depot)) });
  await refreshRouteSheets({ ...context, company });
  if (company.isVtcAutomatic !== context.company.isVtcAutomatic) await resumeVtcCommunication({ ...context, company });
  return company;
}
