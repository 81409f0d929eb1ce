import { onlineManager } from "@tanstack/react-query";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import {
  assertAssignable,
  checkAssignment,
  type AssignmentContext,
} from "@traslia/shared/domain/assignment/check-assignment";
import { resolveOfficeEdit } from "@traslia/shared/domain/services/office-edit";
import { t } from "i18next";
import { runReportingFailure } from "@/hooks/use-action";
import { ApiError } from "@/services/api/api-error";
import { callApi } from "@/services/api/call-api";
import { getQueryKey, invalidateEntities, queryClient } from "@/services/api/query-client";
import { deferLiveUpdates } from "@/services/realtime/live-invalidation";
import { showToast, useFeedbackStore } from "@/store/feedback-store";
import { describeAssignment, type Assignment } from "./describe-assignment";

/** Requests run in sequence, because a second change of one service expects the version that the first produces. */
let lastRequest: Promise<unknown> = Promise.resolve();

function writeCachedService(service: Service): void {
  const listFilter = { queryKey: getQueryKey(serviceEndpoints.list, "list") };
  // An in-flight response would overwrite the optimistic state.
  void queryClient.cancelQueries(listFilter);
  queryClient.setQueriesData<Service[]>(listFilter, (services) =>
    services?.some(({ id }) => id === service.id)
      ? services.map((other) => (other.id === service.id ? service : other))
      : undefined,
  );
  queryClient.setQueryData(
    getQueryKey(serviceEndpoints.get, "record", { params: { id: service.id } }),
    (detail?: Service) => detail && { ...detail, ...service },
  );
}

async function saveAssignment(
  service: Service,
  assignment: Assignment,
  onShown: (service: Service) => void,
): Promise<void> {
  if (!onlineManager.isOnline()) throw new ApiError("NETWORK_ERROR", "Assignment requires a connection");
  const changes = resolveOfficeEdit(service, assignment);
  if (Object.keys(changes).length === 0) return;

  const optimisticService = { ...service, ...changes, version: service.version + 1 };
  writeCachedService(optimisticService);
  onShown(optimisticService);

  const sendUpdate = (): Promise<unknown> =>
    callApi(serviceEndpoints.update, { params: { id: service.id }, body: { ...assignment, version: service.version } });
  const request = (lastRequest = lastRequest.then(sendUpdate, sendUpdate));
  try {
    await deferLiveUpdates(request);
  } catch (error) {
    writeCachedService(service);
    useFeedbackStore.setState({ toast: null });
    throw error;
  } finally {
    if (request === lastRequest) invalidateEntities(serviceEndpoints.update.entities);
  }
}

/** Shows the assignment at once, offers undo, and rolls back if the server refuses it. */
export function assignService(service: Service, { driverId, vehicleId }: Assignment, context: AssignmentContext): void {
  const assignment = { driverId, vehicleId };
  const assignee = describeAssignment(assignment, context);

  function undoAssignment(assignedService: Service): void {
    const previousAssignment = { driverId: service.driverId, vehicleId: service.vehicleId };
    void runReportingFailure("Assignment", () =>
      saveAssignment(assignedService, previousAssignment, () => showToast(t("assignment.undone"))),
    );
  }

  function offerUndo(assignedService: Service): void {
    const message = assignee ? t("assignment.assignedTo", { assignee }) : t("assignment.unassigned");
    showToast(message, { label: t("common.undo"), onPress: () => undoAssignment(assignedService) });
  }

  void runReportingFailure("Assignment", async () => {
    const assignedService = { ...service, ...assignment };
    assertAssignable(assignedService, checkAssignment(assignedService, context));
    await saveAssignment(service, assignment, offerUndo);
  });
}
