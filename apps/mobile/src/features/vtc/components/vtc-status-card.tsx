import type { Service } from "@traslia/shared/contract/services";
import { isFinishedState, OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import type { VtcFailure } from "@traslia/shared/domain/vtc/vtc-failures";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Text } from "@/components/ui";
import { useVtcButtonProps } from "@/hooks/use-vtc-button-props";
import { useFormatter } from "@/services/i18n/use-formatter";
import { listVtcProblems } from "../vtc-problems";
import { VtcBadge } from "./vtc-badge";
import { VtcFixButton } from "./vtc-fix-button";

const FAILURES_WITHOUT_RETRY: readonly (VtcFailure | null)[] = ["manual_update", "manual_cancellation", "trip_begun"];

export type VtcCardProps = { service: Service; hasUnsavedChanges?: boolean };

type Props = VtcCardProps & { children?: ReactNode };

export function VtcStatusCard({ service, hasUnsavedChanges, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const buttonProps = useVtcButtonProps(service);
  const { state, vtcRef, vtcDelayedStart, vtcFailure } = service;
  const problems = listVtcProblems(service);
  const fixes = isFinishedState(state) ? [] : [...new Set(problems.flatMap(({ fix }) => fix ?? []))];
  const isPending = service.isVtcRequired && vtcRef === null && OPEN_STATES.includes(state);
  const canSend =
    (isPending || vtcFailure !== null) &&
    service.vtcMissingFields.length === 0 &&
    !FAILURES_WITHOUT_RETRY.includes(vtcFailure);

  return (
    <Card title={t("vtc.title")} icon="shield-checkmark-outline" accessory={<VtcBadge service={service} />}>
      {vtcRef !== null && <Text selectable>{t("vtc.referenceNotice", { reference: vtcRef })}</Text>}
      {vtcDelayedStart !== null && (
        <Notice tone="neutral" message={t("vtc.delayed", { time: formatTime(vtcDelayedStart) })} />
      )}
      {problems.length > 0 && <Notice tone="error" message={problems.map(({ message }) => message).join("\n")} />}
      {state === "draft" && <Text variant="detail">{t("vtc.draftHint")}</Text>}
      {isPending && <Text variant="detail">{t(hasUnsavedChanges ? "vtc.saveFirst" : "vtc.pendingHint")}</Text>}
      {fixes.map((fix) => (
        <VtcFixButton key={fix} service={service} fix={fix} />
      ))}
      {canSend && <Button {...buttonProps} variant="primary" isDisabled={hasUnsavedChanges} />}
      {children}
    </Card>
  );
}
