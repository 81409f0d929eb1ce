import { DomainError } from "@traslia/shared/domain/errors";
import type { Language } from "@traslia/shared/domain/languages";
import type { UserSession } from "../../db/tenant-context";
import { renderDayListPdf } from "../../pdf/day-list-pdf";
import type { RenderedPdf } from "../../pdf/lay-out-pdf";
import { getCompanyBranding } from "../../repositories/company-branding";
import { listDayRows } from "../../repositories/day-list";

const MAX_PRINTED_ROW_COUNT = 5000;

export async function printDayList(
  session: UserSession,
  query: { date: string; language: Language },
): Promise<RenderedPdf> {
  const dayList = await session.runInTransaction(async (context) => {
    const { items: rows, nextCursor } = await listDayRows(context, query.date, { limit: MAX_PRINTED_ROW_COUNT });
    if (nextCursor)
      throw new DomainError("PAYLOAD_TOO_LARGE", `date ${query.date} has over ${MAX_PRINTED_ROW_COUNT} services`);
    return { ...query, rows, ...(await getCompanyBranding(context)) };
  });
  return renderDayListPdf(dayList);
}
