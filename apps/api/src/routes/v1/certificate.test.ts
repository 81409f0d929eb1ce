import { createPkcs12File, getCompanyCredentials } from "@traslia/dev/certificates/test-certificates";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { certificateEndpoints } from "@traslia/shared/contract/certificate";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { expect, it } from "vitest";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import { decryptSecret } from "../../security/encryption";
import { loadCertificate } from "../../use-cases/certificates/load-certificate";

const server = await setUpTestServer({ AEAT_URL: "" });
const { dependencies } = server;
const { admin, id: companyId } = await createTestCompany(server);
const credentials = getCompanyCredentials({ expiresAt: "2028-03-31T00:00:00Z" });
const body = { file: createPkcs12File(credentials, "contraseña "), password: "contraseña " };
const loadCredentials = () => runInTenantTransaction(dependencies, { companyId }, loadCertificate);

it.each([
  [{ password: "wrong" }, "password", "WRONG_CERTIFICATE_PASSWORD"],
  [{ file: new File([credentials.certificatePem], "public.cer") }, "file", "INVALID_CERTIFICATE"],
])("refuses an upload with %j", async (changes, field, code) => {
  const { error } = await admin.send(certificateEndpoints.upload, { body: { ...body, ...changes } });
  expect(error.details.fields).toMatchObject([{ field, code }]);
});

it("stores the key encrypted for its company, alerts 30 days before expiry and refuses it afterwards", async () => {
  server.clock.setTime("2028-02-29T12:00:00Z");
  expect(await admin.call(certificateEndpoints.upload, { body })).toEqual({
    subjectName: "REPRESENTANTE DE PRUEBAS (R: B12345674)",
    issuerName: "AC de pruebas de Traslia",
    expiresAt: "2028-03-31T00:00:00.000Z",
    uploadedAt: expect.any(String),
  });
  const { privateKeyPem, chainPem } = await loadCredentials();
  expect([privateKeyPem, chainPem]).toEqual([credentials.privateKeyPem, credentials.chainPem.replaceAll("\r", "")]);
  const [row] = (await dependencies.pool.query("select * from certificates")).rows;
  expect(JSON.stringify(row)).not.toContain(privateKeyPem.split("\n")[10]);
  expect(() => decryptSecret({ dependencies, companyId: crypto.randomUUID() }, row.encrypted_private_key)).toThrow();
  expect((await admin.call(alertEndpoints.list)).items).toEqual([]);

  server.clock.setTime("2028-03-01T12:00:00Z");
  expect((await admin.call(alertEndpoints.list)).items).toMatchObject([{ kind: "certificate_expiring" }]);
  server.clock.setTime("2028-04-01T12:00:00Z");
  await expect(loadCredentials()).rejects.toMatchObject({ code: "CERTIFICATE_EXPIRED" });
  expect((await admin.send(certificateEndpoints.upload, { body })).error.code).toBe("CERTIFICATE_EXPIRED");
  await admin.call(certificateEndpoints.remove);
  expect(await admin.call(certificateEndpoints.get)).toBeNull();
});

it("refuses the VERI*FACTU regime on a server without AEAT_URL", async () => {
  const { error } = await admin.send(companyEndpoints.update, { body: { invoicingRegime: "verifactu" } });
  expect(error.code).toBe("AEAT_NOT_CONFIGURED");
});
