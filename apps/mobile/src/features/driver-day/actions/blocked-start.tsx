import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { useVtcButtonProps } from "@/hooks/use-vtc-button-props";
import { useIsOnline } from "@/services/connectivity/online-state";
import type { OwnService } from "@/services/outbox/apply-entries";

type Props = { service: OwnService };

/** Replaces Start while the VTC register does not hold the service. */
export function BlockedStart({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const buttonProps = useVtcButtonProps(service);
  const hasFailed = service.vtcStatus === "failed";
  const sentences = [
    t("vtc.driver.blocked"),
    service.vtcFailure === "unreachable" && t("vtc.failures.unreachable"),
    isOnline ? hasFailed && t("vtc.driver.callOffice") : t("vtc.driver.offline"),
  ];
  return (
    <>
      <Notice tone={hasFailed ? "error" : "warning"} message={sentences.filter(Boolean).join(" ")} />
      <Button {...buttonProps} isLarge variant="primary" isDisabled={!isOnline} />
      <Button isDisabled icon="play" label={t("driverDay.actions.start")} onPress={() => undefined} />
    </>
  );
}
