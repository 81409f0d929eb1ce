import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createVtcRegisterClient } from "@traslia/api/gateways/vtc-register/vtc-register-client";
import { getCompanyCredentials } from "@traslia/dev/certificates/test-certificates";
import { addBillingClient } from "@traslia/dev/testing/test-invoices";
import { addTestVehicle, advanceTestService } from "@traslia/dev/testing/test-records";
import { runDueVtcCalls } from "@traslia/dev/testing/test-vtc";
import { setUpVtcTests } from "@traslia/dev/testing/vitest-vtc";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { afterAll, describe, expect, it } from "vitest";
import { findSchemaViolations, getReferencePath, getSoapPayload } from "./support/reference-files";

const WSDL_PATH = getReferencePath("vtc-register/VTCService.wsdl");
const SPECIAL_TEXT = `L'Hôtel "Sol" <A&B;> &amp; ]]>\t\u0007\u2028 Żółć 🚕`;

const directory = mkdtempSync(join(tmpdir(), "traslia-vtc-"));
afterAll(() => rmSync(directory, { recursive: true }));
const schemaPath = join(directory, "vtc.xsd");
const certificatePath = join(directory, "certificate.pem");
writeFileSync(
  schemaPath,
  execFileSync("xmllint", ["--nonet", "--xpath", '(//*[local-name()="schema"])[1]', WSDL_PATH]),
);
writeFileSync(certificatePath, getCompanyCredentials().certificatePem);

/** xmlsec1's report if the signature is invalid, otherwise null. */
function findSignatureError(xml) {
  const options = [
    "--pubkey-cert-pem",
    certificatePath,
    "--id-attr:Id",
    "Body",
    "--enabled-reference-uris",
    "same-doc",
  ];
  const { status, stderr } = spawnSync("xmlsec1", ["--verify", ...options, "-"], { input: xml, encoding: "utf8" });
  return status === 0 ? null : stderr;
}

const { server, register, createScenario } = await setUpVtcTests();
server.clock.setTime("2027-08-07T10:00:00+02:00");
const { company, admin, driver, addService, updateService, communicateService, enterReference } =
  await createScenario();
const { id: billingClientId } = await addBillingClient(company, { name: SPECIAL_TEXT.repeat(3) });
const agency = await admin.call(agencyEndpoints.create, {
  body: { name: "Levante", commissionRate: 10, billingClientId },
});

for (const signatureHash of ["sha1", "sha256"]) {
  server.dependencies.vtcRegister = createVtcRegisterClient(register.url, signatureHash);
  const service = await communicateService(await addService());
  for (const changes of [
    { vehicleId: (await addTestVehicle(company)).id },
    { dropoff: `${SPECIAL_TEXT.repeat(4)}, Málaga` },
    { agencyId: agency.id },
  ]) {
    await communicateService(await updateService(service, changes));
  }
  await enterReference(service, (await communicateService(service)).vtcRef);
  await advanceTestService(driver, service.id, "closed");
  await runDueVtcCalls(server);
}
const exchanges = [...register.exchanges];

it("covers every operation of the WSDL, each with its SOAPAction", () => {
  const soapActions = [...readFileSync(WSDL_PATH, "utf8").matchAll(/soapAction=("[^"]*")/g)].map(
    ([, action]) => action,
  );
  expect(new Set(exchanges.map(({ soapAction }) => soapAction))).toEqual(new Set(soapActions));
  expect(exchanges.map(({ resultCode }) => resultCode)).toEqual(Array(14).fill("00"));
});

describe.each(exchanges)("$operation (exchange %#)", ({ requestXml, responseXml }) => {
  it("has a request and a stand-in response that satisfy the schema", () => {
    expect(findSchemaViolations(getSoapPayload(requestXml), schemaPath)).toBeNull();
    expect(findSchemaViolations(getSoapPayload(responseXml), schemaPath)).toBeNull();
  });

  it("has a signature that xmlsec1 verifies", () => expect(findSignatureError(requestXml)).toBeNull());
});

it("fails both checks for an altered request", () => {
  const alteredXml = exchanges[0].requestXml.replace('veraz="S"', 'veraz="X"');
  expect(findSchemaViolations(getSoapPayload(alteredXml), schemaPath)).toContain("veraz");
  expect(findSignatureError(alteredXml)).toMatch(/digest/i);
});
