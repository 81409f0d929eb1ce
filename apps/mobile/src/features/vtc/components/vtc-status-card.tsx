import type { Service } from "@traslia/shared/contract/services";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Text } from "@/components/ui";
import { useVtcButtonProps } from "@/hooks/use-vtc-button-props";
import { useFormatter } from "@/services/i18n/use-formatter";
import { canSendToRegister, isVtcPending } from "../vtc-predicates";
import { listVtcProblems } from "../vtc-problems";
import { VtcBadge } from "./vtc-badge";
import { VtcFixButton } from "./vtc-fix-button";

export type VtcCardProps = { service: Service; hasUnsavedChanges?: boolean };

type Props = VtcCardProps & { children?: ReactNode };

export function VtcStatusCard({ service, hasUnsavedChanges, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const buttonProps = useVtcButtonProps(service);
  const { state, vtcRef, vtcDelayedStart } = service;
  const problems = listVtcProblems(service);
  const fixes = isFinishedState(state) ? [] : [...new Set(problems.flatMap(({ fix }) => fix ?? []))];

  return (
    <Card title={t("vtc.title")} icon="shield-checkmark-outline" accessory={<VtcBadge service={service} />}>
      {vtcRef !== null && <Text selectable>{t("vtc.referenceNotice", { reference: vtcRef })}</Text>}
      {vtcDelayedStart !== null && (
        <Notice tone="neutral" message={t("vtc.delayed", { time: formatTime(vtcDelayedStart) })} />
      )}
      {problems.length > 0 && <Notice tone="error" message={problems.map(({ message }) => message).join("\n")} />}
      {state === "draft" && <Text variant="detail">{t("vtc.draftHint")}</Text>}
      {isVtcPending(service) && (
        <Text variant="detail">{t(hasUnsavedChanges ? "vtc.saveFirst" : "vtc.pendingHint")}</Text>
      )}
      {fixes.map((fix) => (
        <VtcFixButton key={fix} service={service} fix={fix} />
      ))}
      {canSendToRegister(service) && <Button {...buttonProps} variant="primary" isDisabled={hasUnsavedChanges} />}
      {children}
    </Card>
  );
}
