import { STATUS_PAGE_PATH } from "@traslia/shared/contract/vouchers";
import { createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import type { Language } from "@traslia/shared/domain/languages";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import type { UserContext } from "../../db/tenant-context";
import type { VoucherDocument } from "../../pdf/voucher-pdf";
import { getCompanyBranding } from "../../repositories/company-branding";
import { agencyRepository } from "../../repositories/customers";
import { getService } from "../../repositories/services";
import { saveStatusToken } from "../../repositories/status-links";
import { hasReadableRequest } from "../../repositories/transfer-requests";

export async function issueStatusLink(
  context: UserContext,
  serviceId: string,
  language: Language,
): Promise<Pick<VoucherDocument, "service" | "url">> {
  if (context.actor.role === "partner" && !(await hasReadableRequest(context, serviceId)))
    throw createNotFoundError("services", serviceId);
  const service = await getService(context, serviceId);
  if (isFinishedState(service.state))
    throw new DomainError("INVALID_TRANSITION", `Service ${serviceId} is ${service.state}`);

  const query = new URLSearchParams({ token: await saveStatusToken(context, service), language });
  return { service, url: `${context.dependencies.config.publicUrl}${STATUS_PAGE_PATH}?${query}` };
}

export async function loadVoucherDocument(
  context: UserContext,
  serviceId: string,
  language: Language,
): Promise<VoucherDocument> {
  const link = await issueStatusLink(context, serviceId, language);
  const [agency] = await agencyRepository.listByIds(context, [link.service.agencyId]);
  return { ...link, language, agencyName: agency?.name, ...(await getCompanyBranding(context)) };
}
