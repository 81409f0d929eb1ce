import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { getDriverService, listDriverServices } from "../../repositories/driver-services";
import { listServiceOutlines, listServicesAsJson } from "../../repositories/service-lists";
import { performDriverAction } from "../../use-cases/driver-actions/perform-driver-action";
import { cancelService } from "../../use-cases/services/cancel-service";
import { closeForDriver } from "../../use-cases/services/close-for-driver";
import { createService } from "../../use-cases/services/create-service";
import { getServiceWithRecords } from "../../use-cases/services/get-service-with-records";
import { listServiceHistory } from "../../use-cases/services/list-service-history";
import { updateService } from "../../use-cases/services/update-service";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const serviceRoutes: Route[] = [
  bindEndpoint(serviceEndpoints.list, (context, { query }) =>
    context.actor.role === "driver" ? listDriverServices(context, query) : listServicesAsJson(context, query),
  ),
  bindEndpoint(serviceEndpoints.listOutlines, (context, { query }) => listServiceOutlines(context, query)),
  bindEndpoint(serviceEndpoints.get, (context, { params }) =>
    context.actor.role === "driver" ? getDriverService(context, params.id) : getServiceWithRecords(context, params.id),
  ),
  bindEndpoint(serviceEndpoints.create, (context, { body }) => createService(context, body)),
  bindEndpoint(serviceEndpoints.update, (context, { params, body }) => updateService(context, params.id, body)),
  bindEndpoint(serviceEndpoints.cancel, (context, { params, body }) => cancelService(context, params.id, body)),
  bindEndpoint(serviceEndpoints.closeForDriver, (context, { params, body }) =>
    closeForDriver(context, params.id, body),
  ),
  bindEndpoint(serviceEndpoints.listHistory, (context, { params, query }) =>
    listServiceHistory(context, params.id, query),
  ),
  bindEndpoint(serviceEndpoints.performAction, (context, { params, body }) =>
    performDriverAction(context, params.id, body),
  ),
];
