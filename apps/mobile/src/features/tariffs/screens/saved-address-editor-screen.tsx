import { savedAddressEndpoints, type SavedAddress } from "@traslia/shared/contract/addresses";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressField } from "@/components/addresses";
import { FieldRow, FormScreen, NumberField, useRecordForm } from "@/components/form";
import { MunicipalityField } from "@/components/municipalities";
import { createRecordScreen, DeleteRecordButton, useCloseAfterSave } from "@/components/records";
import { Card, Text } from "@/components/ui";
import { AliasesField } from "../components/aliases-field";
import { ZoneSelectField } from "../components/zone-select-field";

type Props = { record: SavedAddress | undefined };

function SavedAddressEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: savedAddressEndpoints,
    schema: savedAddressEndpoints.create.body,
    record,
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  return (
    <FormScreen form={form} title={record?.address ?? t("tariffs.lists.addresses.add")}>
      <Card>
        <AddressField control={control} name="address" label={t("fields.address")} />
        <AliasesField control={control} name="aliases" label={t("tariffs.aliases")} hint={t("tariffs.aliasesHint")} />
      </Card>
      <Card title={t("tariffs.location")} icon="location-outline">
        <MunicipalityField
          control={control}
          name="municipalityCode"
          label={t("tariffs.municipality")}
          emptyLabel={t("tariffs.municipalityOfAddress")}
        />
        <ZoneSelectField control={control} name="zoneId" emptyLabel={t("tariffs.zoneOfMunicipality")} />
        <FieldRow>
          <NumberField control={control} name="lat" isDecimal isSigned label={t("tariffs.lat")} />
          <NumberField control={control} name="lng" isDecimal isSigned label={t("tariffs.lng")} />
        </FieldRow>
        <Text variant="detail">{t("tariffs.coordinatesHint")}</Text>
      </Card>
      {record && <DeleteRecordButton endpoint={savedAddressEndpoints.remove} id={record.id} name={record.address} />}
    </FormScreen>
  );
}

export const SavedAddressEditorScreen = createRecordScreen(savedAddressEndpoints.get, SavedAddressEditor);
