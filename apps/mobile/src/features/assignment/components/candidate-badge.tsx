import type { Candidate } from "@traslia/shared/domain/assignment/rank-candidates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, StatusBadge } from "@/components/ui";
import { IssueBadge } from "./issue-badge";

type Props = { candidate: Candidate };

export function CandidateBadge({ candidate: { issues, emptyKm } }: Props): ReactNode {
  const { t } = useTranslation();
  if (issues.length > 0) return <IssueBadge issues={issues} />;
  return (
    <StatusBadge
      tone="success"
      label={joinParts(t("assignment.free"), emptyKm !== null && t("assignment.distance", { km: Math.round(emptyKm) }))}
    />
  );
}
