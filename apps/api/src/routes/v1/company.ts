import { companyEndpoints } from "@traslia/shared/contract/company";
import { assertKnownMunicipality } from "../../gazetteer/assert-known-municipality";
import { updateCompany } from "../../repositories/companies";
import { locateDepot } from "../../use-cases/companies/locate-depot";
import { assertAttachableFile } from "../../use-cases/files/file-access";
import { assertInvoicingSettingsChange } from "../../use-cases/invoices/check-invoicing-settings";
import { requestReminderPass } from "../../use-cases/reminders/request-reminder-pass";
import { refreshRouteSheets } from "../../use-cases/route-sheets/refresh-route-sheets";
import { resumeVtcCommunication } from "../../use-cases/vtc/resume-vtc-communication";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const companyRoutes: Route[] = [
  bindEndpoint(companyEndpoints.get, (context) => context.company),
  bindEndpoint(companyEndpoints.update, async (context, { body: { depot, ...body } }) => {
    assertKnownMunicipality("municipalityCode", body.municipalityCode);
    await assertInvoicingSettingsChange(context, body);
    await requestReminderPass(context);
    await assertAttachableFile(context, body.logoFileId, "logo");
    const company = await updateCompany(context, { ...body, depot: depot && (await locateDepot(context, depot)) });
    await refreshRouteSheets({ ...context, company });
    if (company.isVtcAutomatic !== context.company.isVtcAutomatic)
      await resumeVtcCommunication({ ...context, company });
    return company;
  }),
];
