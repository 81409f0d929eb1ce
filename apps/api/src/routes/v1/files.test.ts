import { randomUUID } from "node:crypto";
import { runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { createTestImage, createTestPhoto } from "@traslia/dev/testing/test-images";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { expenseEndpoints } from "@traslia/shared/contract/expenses";
import { fileEndpoints } from "@traslia/shared/contract/files";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import sharp from "sharp";
import { expect, it } from "vitest";

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { admin } = company;
const [driver, otherDriver] = [await addTestDriver(company), await addTestDriver(company, "Omar Benali")];
const photo = await createTestPhoto();

const uploadFile = (user, file, fields) =>
  user.send(fileEndpoints.upload, { body: { purpose: "receipt", ...fields, file } });
const downloadFile = (user, id) => user.send(fileEndpoints.download, { params: { id } });

it("re-encodes an image by its content: upright, scaled down and without EXIF", async () => {
  const bytes = await createTestImage(4000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { data } = await uploadFile(driver, new File([bytes], "ticket.html", { type: "text/html" }));
  const { data: file } = await downloadFile(admin, data.id);

  expect(file).toMatchObject({ fileName: "ticket.jpeg", contentType: "image/jpeg" });
  const { width, height, exif } = await sharp(file.bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 500, height: 2000, exif: undefined });
});

it("returns a PDF unchanged under a safe name, and stores a repeated id once", async () => {
  const id = randomUUID();
  await uploadFile(admin, new File(["%PDF-1.7 first"], "Póliza nº 1; año.pdf"), { id });
  await uploadFile(admin, new File(["%PDF-1.7 second"], "other.pdf"), { id });
  const { data: file } = await downloadFile(admin, id);
  expect([file.fileName, String(file.bytes)]).toEqual(["Poliza-no-1-ano.pdf", "%PDF-1.7 first"]);
});

it.each(["Póliza 100%.pdf", "P%C3%B3liza%20100%25.pdf"])("reads the file name %s as Póliza 100%%.pdf", async (name) => {
  const { data } = await uploadFile(admin, new File(["%PDF-1.7"], name));
  expect((await downloadFile(admin, data.id)).data.fileName).toMatch(/^Poliza-100-?\.pdf$/);
});

it.each([
  ["an SVG named as a PNG", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400],
  ["an empty file", () => "", 400],
  ["a truncated JPEG", () => photo.slice(0, 100), 400],
  ["one byte over 15 MB", () => Buffer.alloc(fileEndpoints.upload.maxUploadBytes + 1), 413],
  ["20 MB", () => Buffer.alloc(20_000_000), 413],
  ["over 100 megapixels", () => createTestImage(10_001, 10_000).jpeg({ optimiseCoding: false }).toBuffer(), 413],
])("refuses %s", async (_title, createContent, status) => {
  const file = new File([await createContent()], "photo.png", { type: "image/png" });
  expect((await uploadFile(driver, file)).status).toBe(status);
});

it.each([undefined, "text"])("names the field when file is %s", async (file) => {
  expect(await uploadFile(driver, file)).toMatchObject({
    status: 400,
    error: { details: { fields: [{ field: "file" }] } },
  });
});

it("answers a malformed multipart body with 400", async () => {
  const headers = {
    Authorization: `Bearer ${driver.getAccessToken()}`,
    "Content-Type": "multipart/form-data; boundary=x",
  };
  expect((await fetch(`${server.url}/api/v1/files`, { method: "POST", headers, body: "--x\r\nbroken" })).status).toBe(
    400,
  );
});

it("refuses a purpose that the role may not upload", async () => {
  expect((await uploadFile(driver, photo, { purpose: "logo" })).status).toBe(403);
});

it("serves a receipt only to the office and to the driver of its expense", async () => {
  const receiptFileId = (await uploadFile(admin, photo)).data.id;
  const expense = { category: "toll", amount: 4.1, receiptFileId };
  expect((await downloadFile(driver, receiptFileId)).status).toBe(404);

  const { id: serviceId } = await addTestService(company, driver.assignment);
  await admin.call(expenseEndpoints.create, { body: { ...expense, serviceId } });
  expect((await downloadFile(driver, receiptFileId)).status).toBe(200);

  const otherService = await addTestService(company, otherDriver.assignment);
  expect((await sendDriverAction(otherDriver, otherService.id, { type: "add_expense", ...expense })).status).toBe(404);
  expect((await downloadFile(otherDriver, receiptFileId)).status).toBe(404);
});

it("deletes a file that has been unattached for a day, and keeps attached and recent ones", async () => {
  const uploadPhoto = async (user, purpose) => (await uploadFile(user, photo, { purpose })).data.id;
  const { id: serviceId } = await addTestService(company, driver.assignment);
  const unattachedId = await uploadPhoto(admin, "document");
  const [receiptFileId, photoFileId] = [await uploadPhoto(driver, "receipt"), await uploadPhoto(driver, "incident")];
  const logoFileId = await uploadPhoto(admin, "logo");
  await sendDriverAction(driver, serviceId, { type: "add_expense", category: "toll", amount: 4.1, receiptFileId });
  await sendDriverAction(driver, serviceId, { type: "add_incident", text: "Atasco", photoFileId });
  await admin.call(companyEndpoints.update, { body: { logoFileId } });
  server.clock.advanceTime(2 * DAY_MS);
  const recentId = await uploadPhoto(admin, "document");

  await runScheduledJobs(server, ["delete-unattached-files"]);
  const results = await Promise.all(
    [unattachedId, receiptFileId, photoFileId, logoFileId, recentId].map((id) => downloadFile(admin, id)),
  );
  expect(results.map(({ status }) => status)).toEqual([404, 200, 200, 200, 200]);
});
