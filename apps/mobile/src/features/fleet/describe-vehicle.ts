import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { t } from "i18next";
import { joinParts } from "@/components/ui";

export function describeVehicle({ plate, model, seats }: Vehicle): { label: string; description: string } {
  return { label: formatPlate(plate), description: joinParts(model, t("fleet.seatCount", { count: seats })) };
}
