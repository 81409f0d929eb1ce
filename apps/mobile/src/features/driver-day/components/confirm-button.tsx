import type { DriverService } from "@traslia/shared/contract/services";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { getDependencies } from "@/services/dependencies";
import { submitDriverAction } from "../submit-driver-action";

type Props = { service: DriverService; isDominant?: boolean };

export function ConfirmButton({ service, isDominant }: Props): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useAction((id: string) =>
    submitDriverAction(service, { id, type: "confirm", occurredAt: getDependencies().clock.now().toISOString() }),
  );
  return (
    <Button
      variant={isDominant ? "primary" : "secondary"}
      isLarge={isDominant}
      icon="checkmark"
      label={t("driverDay.actions.confirm")}
      isLoading={isPending}
      onPress={() => run(randomUUID())}
    />
  );
}
