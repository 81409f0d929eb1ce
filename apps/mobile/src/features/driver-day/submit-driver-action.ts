import type { DriverAction } from "@traslia/shared/contract/driver-actions";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { DriverService } from "@traslia/shared/contract/services";
import { resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import { mutateApi } from "@/services/api/call-api";

export async function submitDriverAction(service: DriverService, action: DriverAction): Promise<void> {
  // Refuses an action that does not fit the service without waiting for the server.
  resolveDriverAction(service, action);
  await mutateApi(serviceEndpoints.performAction, { params: { id: service.id }, body: action });
}
