import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import { isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import type { Candidate } from "@traslia/shared/domain/assignment/rank-candidates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, StatusBadge } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { getIssueLabel } from "../describe-issue";

/** The most serious of `issues`. */
export function IssueBadge({ issues }: { issues: readonly AssignmentIssue[] }): ReactNode {
  const formatter = useFormatter();
  const block = issues.find(isBlockingIssue);
  const issue = block ?? issues[0];
  return (
    issue && (
      <StatusBadge
        tone={block ? "error" : "warning"}
        icon={block ? "alert-circle" : "warning"}
        label={getIssueLabel(issue, formatter)}
      />
    )
  );
}

export function CandidateBadge({ candidate: { issues, emptyKm } }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation();
  if (issues.length > 0) return <IssueBadge issues={issues} />;
  return (
    <StatusBadge
      tone="success"
      label={joinParts(t("assignment.free"), emptyKm !== null && t("assignment.distance", { km: Math.round(emptyKm) }))}
    />
  );
}
