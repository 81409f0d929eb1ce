import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import { isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { issues: readonly AssignmentIssue[] };

export function IssueNotices({ issues }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return issues.map((issue, index) => (
    <Notice
      key={index}
      tone={isBlockingIssue(issue) ? "error" : "warning"}
      message={t(`assignment.issueMessages.${issue.code}`, {
        time: issue.conflictStart && formatTime(issue.conflictStart),
      })}
    />
  ));
}
