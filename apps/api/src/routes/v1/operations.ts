import { operationEndpoints } from "@traslia/shared/contract/operations";
import { DomainError } from "@traslia/shared/domain/errors";
import { getOperation } from "../../repositories/operations";
import { ALL_OPERATIONS } from "../../use-cases/operations/all-operations";
import { cancelOperation, startOperation, waitForOperation } from "../../use-cases/operations/control-operation";
import type { OperationDefinition } from "../../use-cases/operations/define-operation";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

function bindOperation(definition: OperationDefinition): Route {
  return bindMultiTransactionEndpoint(definition.endpoint, async (session, input, { request, response }) => {
    const operationId = await session.runInTransaction((context) => startOperation(context, definition, input));
    if (!/\brespond-async\b/i.test(request.get("Prefer") ?? "")) {
      const { state, result, error } = await waitForOperation(session, operationId);
      if (error) throw new DomainError(error.code, error.message, error.details);
      if (state === "succeeded") return result;
    }
    response.status(202).json({ success: true, data: { operationId } });
  });
}

export const operationRoutes: Route[] = [
  ...ALL_OPERATIONS.map(bindOperation),
  bindEndpoint(operationEndpoints.get, (context, { params }) => getOperation(context, params.id)),
  bindMultiTransactionEndpoint(operationEndpoints.cancel, (session, { params }) => cancelOperation(session, params.id)),
];
