import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ServiceWithRecords } from "@traslia/shared/contract/services";
import { useEffect, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CheckboxField, DateTimeField, FormScreen, TextField, useRecordForm } from "@/components/form";
import { MunicipalityField } from "@/components/municipalities";
import { createRecordScreen, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";

const vtcDataSchema = serviceEndpoints.update.body.pick({
  pickupMunicipalityCode: true,
  dropoffMunicipalityCode: true,
  farthestAddress: true,
  farthestMunicipalityCode: true,
  contractedAt: true,
  savesAddresses: true,
});

type Props = { record: ServiceWithRecords | undefined };

function VtcDataEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: serviceEndpoints,
    schema: vtcDataSchema,
    record,
    onSuccess: useCloseAfterSave(),
  });
  const { control, setValue } = form;
  const [pickupCode, dropoffCode] = useWatch({ control, name: ["pickupMunicipalityCode", "dropoffMunicipalityCode"] });
  const hasNewMunicipality = Boolean(
    (pickupCode && !record?.pickupMunicipalityCode) || (dropoffCode && !record?.dropoffMunicipalityCode),
  );
  useEffect(() => setValue("savesAddresses", hasNewMunicipality), [hasNewMunicipality, setValue]);

  return (
    <FormScreen form={form} title={t("vtc.data.title")} subtitle={record?.contractNumber}>
      <Card>
        {(["pickup", "dropoff"] as const).map((field) => (
          <MunicipalityField
            key={field}
            control={control}
            name={`${field}MunicipalityCode`}
            label={t(`vtc.values.${field}MunicipalityCode`)}
            hint={record?.[field]}
          />
        ))}
        {hasNewMunicipality && (
          <CheckboxField
            control={control}
            name="savesAddresses"
            label={t("vtc.data.saveAddress")}
            hint={t("vtc.data.saveAddressHint")}
          />
        )}
        {(pickupCode === dropoffCode || record?.vtcMissingFields.includes("farthestPoint")) && (
          <>
            <TextField
              control={control}
              name="farthestAddress"
              label={t("vtc.values.farthestAddress")}
              hint={t("vtc.data.farthestHint")}
            />
            <MunicipalityField
              control={control}
              name="farthestMunicipalityCode"
              label={t("vtc.values.farthestMunicipalityCode")}
              emptyLabel={t("common.none")}
            />
          </>
        )}
        <DateTimeField
          control={control}
          name="contractedAt"
          label={t("services.fields.contractedAt")}
          timeLabel={t("services.contractTime")}
        />
      </Card>
    </FormScreen>
  );
}

export const VtcDataScreen = createRecordScreen(serviceEndpoints.get, VtcDataEditor);
