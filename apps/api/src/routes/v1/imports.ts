import { importEndpoints } from "@traslia/shared/contract/imports";
import { deleteImport, getImport } from "../../repositories/imports";
import { createImport, previewImport } from "../../use-cases/imports/preview-import";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const importRoutes: Route[] = [
  bindMultiTransactionEndpoint(importEndpoints.create, (session, { body }) => createImport(session, body)),
  bindMultiTransactionEndpoint(importEndpoints.get, (session, { params }) => previewImport(session, params.id)),
  bindMultiTransactionEndpoint(importEndpoints.update, (session, { params, body }) =>
    previewImport(session, params.id, body),
  ),
  bindEndpoint(importEndpoints.remove, async (context, { params }) => {
    const { id } = await getImport(context, params.id);
    await deleteImport(context, id);
    return { id };
  }),
];
