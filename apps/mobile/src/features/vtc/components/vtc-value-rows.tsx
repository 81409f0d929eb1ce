import type { PartialVtcData } from "@traslia/shared/contract/vtc-data";
import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import {
  getFarthestPoint,
  hyphenatePlate,
  needsFarthestPoint,
  VTC_TIME_ZONE,
} from "@traslia/shared/domain/vtc/register-values";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMunicipalityLabel } from "@/components/municipalities";
import { Button, DetailRow } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useFormatter } from "@/services/i18n/use-formatter";
import { showToast } from "@/store/feedback-store";

type Props = { data: PartialVtcData; isCopyable?: boolean };

function formatRegisterTime(instant: string): string {
  return toZonedDateTime(instant, VTC_TIME_ZONE).toFormat("dd/MM/yyyy HH:mm");
}

export function VtcValueRows({ data, isCopyable }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const copying = useAction((value: string) => setStringAsync(value).then(() => showToast(t("vtc.values.copied"))));
  const { farthestAddress, farthestMunicipalityCode } = needsFarthestPoint(data) ? getFarthestPoint(data) : data;
  const values: Record<keyof PartialVtcData, string | null | undefined> = {
    plate: data.plate && hyphenatePlate(data.plate),
    holderName: data.holderName,
    holderTaxId: data.holderTaxId,
    intermediaryName: data.intermediaryName,
    intermediaryTaxId: data.intermediaryTaxId,
    contractMunicipalityCode: useMunicipalityLabel(data.contractMunicipalityCode),
    contractedAt: formatRegisterTime(data.contractedAt),
    start: formatRegisterTime(data.start),
    pickupMunicipalityCode: useMunicipalityLabel(data.pickupMunicipalityCode),
    pickup: data.pickup,
    dropoffMunicipalityCode: useMunicipalityLabel(data.dropoffMunicipalityCode),
    dropoff: data.dropoff,
    farthestMunicipalityCode: useMunicipalityLabel(farthestMunicipalityCode),
    farthestAddress,
    endDate: formatDate(data.endDate),
  };

  return (Object.keys(values) as (keyof PartialVtcData)[]).map((field) => {
    const label = t(`vtc.values.${field}`);
    const copyButton = isCopyable && (
      <Button
        isIconOnly
        variant="plain"
        icon="copy-outline"
        label={t("vtc.values.copy", { label })}
        onPress={() => copying.run(values[field]!)}
      />
    );
    return <DetailRow key={field} label={label} value={values[field]} accessory={copyButton} />;
  });
}
