import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import type { Formatter } from "@traslia/shared/domain/formatter";
import { t } from "i18next";

/** `CAP caducado el 02/08` */
export function getIssueLabel({ code, document, cause }: AssignmentIssue, { formatDate }: Formatter): string {
  if (document)
    return t(`assignment.expiredLabels.${document.type}`, { date: formatDate(document.expiry).slice(0, 5) });
  return t(`assignment.issueLabels.${cause === "absence" ? "DRIVER_ABSENT" : code}`);
}

export function getIssueMessage(issue: AssignmentIssue, formatter: Formatter): string {
  return t(`assignment.issueMessages.${issue.cause === "absence" ? "DRIVER_ABSENT" : issue.code}`, {
    label: getIssueLabel(issue, formatter),
    time: issue.conflictStart && formatter.formatTime(issue.conflictStart),
  });
}
