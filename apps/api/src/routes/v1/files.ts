import { fileEndpoints } from "@traslia/shared/contract/files";
import { getFileContent } from "../../repositories/files";
import { getReadableFile } from "../../use-cases/files/file-access";
import { uploadFile } from "../../use-cases/files/upload-file";
import { bindEndpoint, bindMultiTransactionEndpoint } from "../bind-endpoint";

export const fileRoutes = [
  bindMultiTransactionEndpoint(fileEndpoints.upload, (session, { body }) => uploadFile(session, body)),
  bindEndpoint(fileEndpoints.getMetadata, (context, { params }) => getReadableFile(context, params.id)),
  bindEndpoint(fileEndpoints.download, async (context, { params }) => {
    await getReadableFile(context, params.id);
    return getFileContent(context, params.id);
  }),
];
