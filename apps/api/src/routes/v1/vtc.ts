import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { communicateService } from "../../use-cases/vtc/communicate-service";
import { enterVtcReference } from "../../use-cases/vtc/enter-vtc-reference";
import { getVtcCommunication } from "../../use-cases/vtc/get-vtc-communication";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const vtcRoutes: Route[] = [
  bindEndpoint(vtcEndpoints.get, (context, { params }) => getVtcCommunication(context, params.id)),
  bindMultiTransactionEndpoint(vtcEndpoints.communicate, (session, { params, body }) =>
    communicateService(session, params.id, body.allowDuplicate),
  ),
  bindMultiTransactionEndpoint(vtcEndpoints.enterReference, (session, { params, body }) =>
    enterVtcReference(session, params.id, body),
  ),
];
