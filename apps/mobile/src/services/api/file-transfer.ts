import { buildFormData, type FileContent, type LocalFile } from "@traslia/shared/contract/core/binary";
import type { AxiosResponse } from "axios";
import { createFormPart } from "../files/device-files";

export async function encodeUpload(body: unknown): Promise<FormData> {
  const { file, ...fields } = body as { file: Blob | LocalFile };
  return buildFormData({ ...fields, file: "uri" in file ? await createFormPart(file) : file });
}

/** Undefined if the response is no attachment, as from a captive portal. */
export function decodeFile({ data, headers }: AxiosResponse): FileContent | undefined {
  const fileName = /filename="?([\w.-]+)/.exec(String(headers["content-disposition"]))?.[1];
  return fileName ? { bytes: new Uint8Array(data), fileName, contentType: String(headers["content-type"]) } : undefined;
}

/** The JSON body of a response that was requested as bytes. */
export function decodeEnvelope({ data, headers }: AxiosResponse): unknown {
  const isJson = String(headers["content-type"]).startsWith("application/json");
  return isJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}
