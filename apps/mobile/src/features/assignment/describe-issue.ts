import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import type { Formatter } from "@traslia/shared/domain/formatter";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { t } from "i18next";
import { getDependencies } from "@/services/dependencies";

/** Omits the current year. */
function formatExpiry(expiry: string, { formatDate, timeZone }: Formatter): string {
  const currentYear = getLocalDate(getDependencies().clock.now(), timeZone).slice(0, 4);
  return formatDate(expiry).replace(`/${currentYear}`, "");
}

/** `CAP caducado el 02/08` */
export function getIssueLabel({ code, document, cause }: AssignmentIssue, formatter: Formatter): string {
  if (document)
    return t(`assignment.expiredLabels.${document.type}`, { date: formatExpiry(document.expiry, formatter) });
  return t(`assignment.issueLabels.${cause === "absence" ? "DRIVER_ABSENT" : code}`);
}

export function getIssueMessage(issue: AssignmentIssue, formatter: Formatter): string {
  return t(`assignment.issueMessages.${issue.cause === "absence" ? "DRIVER_ABSENT" : issue.code}`, {
    label: getIssueLabel(issue, formatter),
    time: issue.conflictStart && formatter.formatTime(issue.conflictStart),
  });
}
