import { readFileSync } from "node:fs";
import { buildRecordXml } from "@traslia/api/gateways/aeat/build-record-xml";
import { buildSubmissionXml } from "@traslia/api/gateways/aeat/build-submission-xml";
import { computeRecordHash } from "@traslia/api/security/invoice-hashes";
import { runDueJobs, runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addBillingClient, issueTestInvoice, setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { COUNTRY_CODES } from "@traslia/shared/domain/countries";
import { expect, it } from "vitest";
import { decodeQrCode, extractPageTexts } from "./support/read-pdf";
import { findSchemaViolations, getReferencePath, getSoapPayload } from "./support/reference-files";

const FOREIGN_NAME = "Łukasz Żółć, Şahin Çığ, Γιώργος, Фёдор <A&B;>";

const server = await setUpTestServer();
server.clock.setTime("2027-08-09T10:00:00Z");
server.aeat.waitSeconds = 0;
server.aeat.registry.unknownTaxIds.add("12345678Z");

const company = await setUpInvoicing(await createTestCompany(server), {
  invoicingRegime: "verifactu",
  rectifyingSeries: "R/2027",
});
const { admin } = company;
const callAction = (name, params, body) =>
  admin.call(invoiceEndpoints[name], { params, body: { reason: "Error", ...body } });
const issueClientInvoice = async (fields, body) =>
  issueTestInvoice(company, { clientId: (await addBillingClient(company, fields)).id, ...body });
const getPdf = async (params, client = admin) => (await client.call(invoiceEndpoints.getPdf, { params })).bytes;
const findViolations = (envelopeXml, schemaName) =>
  findSchemaViolations(
    getSoapPayload(envelopeXml),
    getReferencePath(`verifactu/xsd/${schemaName}.xsd`),
    getReferencePath("verifactu/catalog.xml"),
  );

const longInvoice = await issueClientInvoice(
  { name: FOREIGN_NAME, countryCode: "DE", taxId: "DE123456788" },
  {
    operationDate: "2027-08-01",
    lines: Array.from({ length: 120 }, (_, index) => ({
      concept: `Traslado\u0007 número ${index} al aeropuerto`,
      unitPrice: 40.9091,
      vatRate: index % 2 ? 10 : 21,
    })),
  },
);
await issueClientInvoice({
  name: "N".repeat(200),
  kind: "person",
  countryCode: "GB",
  taxIdType: "passport",
  taxId: "533380006",
});
await callAction("rectify", await issueTestInvoice(company), { corrections: [{ lineIndex: 0, unitPrice: 80 }] });
await callAction("rectify", await issueTestInvoice(company), { cause: "data_error" });
const simplifiedInvoice = await issueTestInvoice(company, { clientId: null });
await callAction("rectify", await callAction("replace", simplifiedInvoice, { clientId: company.client.id }), {
  cause: "data_error",
});
await callAction("rectify", simplifiedInvoice);
await admin.call(companyEndpoints.update, { body: { taxType: "igic", defaultVat: 7, timeZone: "Atlantic/Canary" } });
await callAction("annul", await issueTestInvoice(company));
const rejectedInvoices = [
  await issueClientInvoice({ taxId: "12345678Z" }),
  await issueClientInvoice({ taxId: "12345678Z" }),
];
await runDueJobs(server);
await callAction("correctRecord", rejectedInvoices[0], { isClientUnregistered: true });
await callAction("annul", rejectedInvoices[1]);
await runScheduledJobs(server, ["verifactu-pending"]);

const exchanges = server.aeat.listExchanges(company.id);
const invoices = (await admin.call(invoiceEndpoints.list)).items;

it.each(JSON.parse(readFileSync(getReferencePath("verifactu/hash-vectors.json"), "utf8")).vectors)(
  "reproduces hash vector $name",
  ({ fields, expected_hash }) => {
    const [issuerTaxId, fullNumber, issueDate] = Object.values(fields);
    const {
      TipoFactura: invoiceType = null,
      CuotaTotal: taxTotal,
      ImporteTotal: total,
      Huella: prevRecordHash,
      FechaHoraHusoGenRegistro: generatedAt,
    } = fields;
    expect(
      computeRecordHash({
        issuerTaxId,
        fullNumber,
        issueDate,
        invoiceType,
        taxTotal,
        total,
        prevRecordHash,
        generatedAt,
      }),
    ).toBe(expected_hash);
  },
);

it("sends every kind of record in a request that the official schema accepts", () => {
  const kinds = exchanges
    .flatMap(({ records }) => records)
    .map(
      ({ TipoFactura = "annulment", Subsanacion, SinRegistroPrevio }) =>
        TipoFactura + (Subsanacion || SinRegistroPrevio ? " after rejection" : ""),
    );
  expect([...new Set(kinds)].sort()).toEqual([
    "F1",
    "F1 after rejection",
    "F2",
    "F3",
    "R1",
    "R4",
    "R5",
    "annulment",
    "annulment after rejection",
  ]);
  for (const { requestXml, responseXml } of exchanges) {
    expect(findViolations(requestXml, "SuministroLR")).toBeNull();
    expect(findViolations(responseXml, "RespuestaSuministro")).toBeNull();
  }
  expect(findViolations(exchanges[0].requestXml.replace(">F1<", ">F9<"), "SuministroLR")).toContain("TipoFactura");
});

it("builds a valid delayed submission for a recipient in every country", () => {
  const { producer } = server.dependencies.config.verifactu;
  const record = {
    ...longInvoice.records[0],
    issuerTaxId: "B12345674",
    fullNumber: "F-1",
    issueDate: "09-08-2027",
    invoiceType: "F1",
    taxTotal: "0.00",
    total: "0.00",
  };
  const recordXmls = COUNTRY_CODES.map((countryCode) =>
    buildRecordXml({
      record,
      producer,
      invoice: { ...longInvoice, companyId: company.id },
      recipient: { ...longInvoice.client, countryCode, taxIdType: "other" },
    }),
  );
  expect(
    findViolations(buildSubmissionXml({ issuer: longInvoice.issuer, isDelayed: true, recordXmls }), "SuministroLR"),
  ).toBeNull();
});

it.each(["F1", "F2", "F3", "R1", "R4", "R5"])(
  "prints a tax QR of 30 to 40 mm and its legend on an %s",
  async (type) => {
    const invoice = invoices.find((candidate) => candidate.type === type);
    const pdf = await getPdf(invoice);
    const { text, widthMm } = await decodeQrCode(pdf);
    const query = new URLSearchParams({
      nif: "B12345674",
      numserie: invoice.fullNumber,
      fecha: "09-08-2027",
      importe: invoice.total.toFixed(2),
    });
    expect(text).toBe(`https://prewww2.aeat.es/wlpl/TIKE-CONT/ValidarQR?${query}`);
    expect(Math.abs(widthMm - 35)).toBeLessThan(5);
    expect(extractPageTexts(pdf)[0]).toMatch(
      /^\s*QR tributario:\s+Factura verificable en la sede electrónica de la AEAT/,
    );
  },
);

it("prints the required data, in any alphabet, over several pages", async () => {
  const pageTexts = extractPageTexts(await getPdf(longInvoice));
  for (const expectedText of [
    FOREIGN_NAME,
    "DE123456788",
    "Alemania",
    "B12345674",
    "Calle Larios 1",
    "F-000001",
    "09/08/2027",
    "01/08/2027",
    "40,9091",
  ]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
  expect(pageTexts.length).toBeGreaterThan(2);
  expect(pageTexts.join("").match(/al aeropuerto/g)).toHaveLength(120);
  expect(pageTexts.at(-1)).toMatch(/IVA 21 %\s+515,45\s€\s+Total\s+5\.?670,00\s€/);
});

it("prints no QR and claims nothing for an exempt company", async () => {
  const exemptCompany = await setUpInvoicing(await createTestCompany(server));
  const pdf = await getPdf(await issueTestInvoice(exemptCompany), exemptCompany.admin);
  expect(await decodeQrCode(pdf)).toBeNull();
  expect(extractPageTexts(pdf)[0]).not.toMatch(/AEAT|VERI/);
});
