import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import type { ServiceOutline } from "@traslia/shared/contract/services";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";
import { useFormatter } from "@/services/i18n/use-formatter";
import { showToast } from "@/store/feedback-store";

type Props = {
  /** At least one, in order of start. */
  services: readonly ServiceOutline[];
};

/** Offers to unassign `services`, and then opens the planner on the day of the first. */
export function UnassignServicesPrompt({ services }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const replaceScreen = useOpenScreen("replace");
  const count = services.length;
  const unassignment = useAction(async () => {
    const serviceIds = services.map(({ id }) => id);
    await mutateApi(serviceBatchEndpoints.assign, { body: { serviceIds, driverId: null, vehicleId: null } });
    showToast(t("availability.unassigned", { count }));
    replaceScreen("Planner", { date: getLocalDate(services[0]!.start, timeZone) });
  });

  return (
    <>
      <Notice tone="warning" message={t("availability.uncovered", { count })} />
      <Button
        variant="primary"
        icon="flash-outline"
        label={t("availability.unassignAndReplan")}
        isLoading={unassignment.isPending}
        onPress={unassignment.run}
      />
    </>
  );
}
