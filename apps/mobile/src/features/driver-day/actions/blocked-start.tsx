import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfficeContactCard } from "@/components/office-contact-card";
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
  const { vtcStatus, vtcFailure } = service;
  const hasFailed = vtcStatus === "failed";
  const sentences = [
    t("vtc.driver.blocked"),
    (vtcFailure === "unreachable" || vtcFailure === "incomplete") && t(`vtc.failures.${vtcFailure}`),
    isOnline ? hasFailed && t("vtc.driver.callOffice") : t("vtc.driver.offline"),
  ];
  return (
    <>
      <Notice tone={hasFailed ? "error" : "warning"} message={sentences.filter(Boolean).join(" ")} />
      {hasFailed && <OfficeContactCard />}
      <Button {...buttonProps} isLarge variant="primary" isDisabled={!isOnline} />
      <Button isDisabled icon="play" label={t("driverDay.actions.start")} onPress={() => undefined} />
    </>
  );
}
