import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { createRecordScreen } from "@/components/records";
import { ServiceEditor } from "../editor/service-editor";

export const ServiceEditorScreen = createRecordScreen(serviceEndpoints.get, ServiceEditor);
