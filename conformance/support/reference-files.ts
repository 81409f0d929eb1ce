import { spawnSync } from "node:child_process";
import { resolve } from "node:path";

/** Holds the official schemas and examples, which the repository does not redistribute. */
const REFERENCE_DIRECTORY = process.env.REFERENCE_DIRECTORY ?? "../shared/reference";

export function getReferencePath(relativePath: string): string {
  return resolve(REFERENCE_DIRECTORY, relativePath);
}

/** The child element of a SOAP envelope's `Body`. */
export function getSoapPayload(envelopeXml: string): string {
  return /<(\w+:Body)\b[^>]*>(.*)<\/\1>/s.exec(envelopeXml)![2]!;
}

/** xmllint's report if `xml` violates the schema, otherwise null. */
export function findSchemaViolations(xml: string, schemaPath: string, catalogPath = ""): string | null {
  const { status, stderr, error } = spawnSync("xmllint", ["--nonet", "--noout", "--schema", schemaPath, "-"], {
    input: xml,
    encoding: "utf8",
    env: { ...process.env, XML_CATALOG_FILES: catalogPath },
  });
  if (error) throw error;
  return status === 0 ? null : stderr;
}
