import type { FileContent, fileResponseSchema } from "@traslia/shared/contract/core/binary";
import type { Endpoint, EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import { callApi } from "../api/call-api";
import { createTemporaryFile, presentFile } from "./device-files";

/** Fetches a file as the signed-in user. A phone offers to view, print or share it; a browser downloads it. */
export async function openApiFile<E extends Endpoint & { response: typeof fileResponseSchema }>(
  endpoint: E,
  request: EndpointRequest<E>,
): Promise<void> {
  const content: FileContent = await callApi(endpoint, request);
  await presentFile(await createTemporaryFile(content));
}
