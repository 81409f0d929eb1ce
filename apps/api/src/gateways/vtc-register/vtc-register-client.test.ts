import { generateKeyPairSync } from "node:crypto";
import { getCompanyCredentials } from "@traslia/dev/certificates/test-certificates";
import { FakeVtcRegisterServer } from "@traslia/dev/vtc-register/fake-vtc-register-server";
import { afterAll, expect, it } from "vitest";
import { parseRegisterResponse } from "./parse-register-response";
import { createVtcRegisterClient } from "./vtc-register-client";

const NOW = "2027-01-07T09:15:00.000Z";
const DATA = {
  plate: "4821KLM",
  holderTaxId: "B12345674",
  holderName: "Traslados Ejemplo SL",
  intermediaryTaxId: null,
  intermediaryName: null,
  contractMunicipalityCode: "29067",
  contractedAt: "2027-01-07T09:05:00.000Z",
  start: "2027-01-08T08:30:00.000Z",
  pickup: "Aeropuerto de Málaga, T3",
  pickupMunicipalityCode: "29067",
  dropoff: "Avenida del Mar 1",
  dropoffMunicipalityCode: "29069",
  endDate: "2027-01-08",
  farthestAddress: null,
  farthestMunicipalityCode: null,
};

const register = await FakeVtcRegisterServer.start({ now: () => new Date(NOW) });
register.registry.unauthorizedPlates.add("9999-ZZZ");
register.registry.deniedIntermediaryTaxIds.add("A12345674");
register.registry.delegateTaxIdsByHolder.set("B29000015", ["B12345674"]);
afterAll(() => register.stop());

function sendRegistration(changes, { url = register.url, credentials = getCompanyCredentials(), timeoutMs } = {}) {
  const request = { operation: "register", data: { ...DATA, ...changes }, delay: null };
  return createVtcRegisterClient(url, "sha1", timeoutMs).sendRequest(request, credentials, NOW);
}

it.each([
  [undefined, { plate: "MA1234CD" }],
  [undefined, { holderTaxId: "B29000015" }],
  ["51", { intermediaryTaxId: "A12345674" }],
  ["52", { holderTaxId: "B29000007" }],
  ["53", { intermediaryTaxId: "A12345670" }],
  ["55", { contractedAt: DATA.start }],
  ["56", { start: NOW }],
  ["57", { endDate: "2027-01-07" }],
  ["59", { pickupMunicipalityCode: "60001" }],
  ["64", { dropoffMunicipalityCode: "29999" }],
  ["79", { plate: "48KLM" }],
  ["83", { plate: "9999ZZZ" }],
])("receives refusal %s for %j", async (resultCode, changes) => {
  expect(await sendRegistration(changes)).toMatchObject(resultCode ? { resultCode } : { type: "accepted" });
});

it("receives a fault for a signature by another key, and 84 for an expired certificate", async () => {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 1024 });
  const credentials = {
    ...getCompanyCredentials(),
    privateKeyPem: privateKey.export({ format: "pem", type: "pkcs8" }),
  };
  expect(await sendRegistration({}, { credentials })).toMatchObject({ type: "fault" });
  expect(await sendRegistration({}, { credentials: getCompanyCredentials({ expiresAt: "2026-01-01" }) })).toMatchObject(
    { resultCode: "84" },
  );
});

it("distinguishes a failed TLS handshake from a timeout after sending", async () => {
  expect(await sendRegistration({}, { url: register.url.replace("http", "https") })).toMatchObject({
    type: "unreachable",
  });
  register.waitForResponse = () => new Promise(() => undefined);
  await register.setMode("slow");
  expect(await sendRegistration({}, { timeoutMs: 500 })).toMatchObject({ type: "no_reply" });
});

it("reads a query's answer with offsets, character references and a date as fanulacion", () => {
  const xml = `<s:Envelope xmlns:s="urn:soap"><s:Body wsu:Id="1"><v:rconsultavtc xmlns:v="http://mfom.com/vtc"><header/>
    <body resultado="00"><vtcservicio matricula="4821-KLM" cgprovinicio="08" cgmuniinicio="019" ffin="2027-01-08+01:00"
      fprevistainicio="2027-01-08T09:30:00.000+01:00" direccionfin="M&#225;laga" fanulacion="2027-01-07"/></body>
    </v:rconsultavtc></s:Body></s:Envelope>`;
  expect(parseRegisterResponse("query", xml).record).toMatchObject({
    plate: "4821KLM",
    start: DATA.start,
    endDate: "2027-01-08",
    pickupMunicipalityCode: "08019",
    dropoff: "Málaga",
    isCancelled: true,
    isStarted: false,
  });
  expect(() => parseRegisterResponse("register", "<html>Bad gateway</html>")).toThrow();
});
