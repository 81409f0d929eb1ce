import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import { isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import type { ReactNode } from "react";
import { StatusBadge } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { getIssueLabel } from "../describe-issue";

type Props = { issues: readonly AssignmentIssue[] };

/** The most serious of `issues`. */
export function IssueBadge({ issues }: Props): ReactNode {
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
