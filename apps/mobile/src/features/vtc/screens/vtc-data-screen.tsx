import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { serviceFieldsSchema, type ServiceWithRecords } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateTimeField, FormScreen, TextField, useRecordForm } from "@/components/form";
import { MunicipalityField } from "@/components/municipalities";
import { createRecordScreen, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";

const vtcDataSchema = serviceFieldsSchema.pick({
  pickupMunicipalityCode: true,
  dropoffMunicipalityCode: true,
  farthestAddress: true,
  farthestMunicipalityCode: true,
  contractedAt: true,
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
  const { control } = form;
  const [pickupCode, dropoffCode] = useWatch({ control, name: ["pickupMunicipalityCode", "dropoffMunicipalityCode"] });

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
