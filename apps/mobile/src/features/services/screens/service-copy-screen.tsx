import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ServiceWithRecords } from "@traslia/shared/contract/services";
import { copyServiceFields, getReturnFields } from "@traslia/shared/domain/services/copy-service";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { createRecordScreen } from "@/components/records";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ServiceEditor } from "../editor/service-editor";

type Props = { record: ServiceWithRecords; leg?: "return" };

function ServiceCopyEditor({ record, leg }: Props): ReactNode {
  const { timeZone } = useFormatter();
  const initialValues =
    leg === "return" ? getReturnFields(record) : { ...copyServiceFields(record), start: record.start };
  return <ServiceEditor record={undefined} date={getLocalDate(record.start, timeZone)} initialValues={initialValues} />;
}

export const ServiceCopyScreen = createRecordScreen(serviceEndpoints.get, ServiceCopyEditor);
