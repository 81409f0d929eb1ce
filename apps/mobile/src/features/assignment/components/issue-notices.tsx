import type { AssignmentIssue } from "@traslia/shared/contract/assignment-issues";
import { isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { getIssueMessage } from "../describe-issue";

type Props = { issues: readonly AssignmentIssue[] };

export function IssueNotices({ issues }: Props): ReactNode {
  const formatter = useFormatter();
  return issues.map((issue, index) => (
    <Notice
      key={index}
      tone={isBlockingIssue(issue) ? "error" : "warning"}
      message={getIssueMessage(issue, formatter)}
    />
  ));
}
