import { zoneEndpoints, type Zone } from "@traslia/shared/contract/zones";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/form";
import { createRecordScreen, DeleteRecordButton, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { ZoneFields } from "../components/zone-fields";
import { useZoneForm } from "../hooks/use-zones";

type Props = { record: Zone | undefined };

function ZoneEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZoneForm(record, useCloseAfterSave());
  return (
    <FormScreen form={form} title={record?.name ?? t("tariffs.lists.zones.add")}>
      <Card>
        <ZoneFields form={form} />
      </Card>
      {record && <DeleteRecordButton endpoint={zoneEndpoints.remove} id={record.id} name={record.name} />}
    </FormScreen>
  );
}

export const ZoneEditorScreen = createRecordScreen(zoneEndpoints.get, ZoneEditor);
