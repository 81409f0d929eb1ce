import { randomUUID } from "node:crypto";
import { runDueJobs } from "@traslia/dev/testing/run-jobs";
import { addTestUser, createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestDriver, advanceTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import {
  addAcceptedTestRequest,
  addTestPartner,
  addTestRequest,
  TEST_REQUEST,
} from "@traslia/dev/testing/test-requests";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { agencyUserEndpoints } from "@traslia/shared/contract/agency-users";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { transferRequestEndpoints as endpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import { userEndpoints } from "@traslia/shared/contract/users";
import { describe, expect, it } from "vitest";

const LATER_START = "2027-08-07T13:00:00.000Z";
const REFUSED_TRANSITION = { status: 409, error: { code: "INVALID_TRANSITION" } };

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { admin } = company;
const partner = await addTestPartner(company);
const driver = await addTestDriver(company);

const getRequest = ({ id }) => partner.call(endpoints.get, { params: { id } });
const getService = ({ serviceId }) => admin.call(serviceEndpoints.get, { params: { id: serviceId } });
const updateService = ({ serviceId }, body) => admin.call(serviceEndpoints.update, { params: { id: serviceId }, body });
const sendAction = (user, name, { id }, body = {}) => user.send(endpoints[name], { params: { id }, body });
const listAlerts = async (user, { id }) =>
  (await user.call(alertEndpoints.list)).items.filter(({ targetId }) => targetId === id);

async function listEmails({ id }, user = partner) {
  await runDueJobs(server);
  return server.smtp.listMessages(user.user.email).filter(({ text }) => text.includes(id));
}

describe("requesting", () => {
  it("creates a return with the route reversed, once per request id", async () => {
    const returnTrip = { start: LATER_START, flightNumber: "fr 2542" };
    const fields = { id: randomUUID(), passengerName: "Íñigo Returner", flightNumber: "LH1", returnTrip };
    const outbound = await addTestRequest(partner, fields);
    expect(await addTestRequest(partner, fields)).toEqual(outbound);

    expect((await partner.call(endpoints.list, { query: { search: "returner inigo" } })).items).toMatchObject([
      {
        id: outbound.returnRequestId,
        outboundRequestId: fields.id,
        pickup: TEST_REQUEST.dropoff,
        dropoff: TEST_REQUEST.pickup,
        flightNumber: "FR2542",
      },
      { id: fields.id, state: "pending", flightNumber: "LH1" },
    ]);
  });

  it.each([
    ["passengerCount", { passengerCount: 0 }],
    ["passengerName", { passengerName: " " }],
    ["passengerPhone", { passengerPhone: "call me" }],
    ["notes", { notes: "x".repeat(4001) }],
    ["returnTrip.start", { returnTrip: { start: TEST_REQUEST.start } }],
  ])("names %s when it is invalid", async (field, fields) => {
    const result = await partner.send(endpoints.create, { body: { ...TEST_REQUEST, ...fields } });
    expect(result).toMatchObject({ status: 400, error: { details: { fields: [{ field }] } } });
  });

  it("refuses an archived agency, and the id of another agency's request", async () => {
    const otherPartner = await addTestPartner(company);
    const { id } = await addTestRequest(partner, { id: randomUUID() });
    expect(await otherPartner.send(endpoints.create, { body: { ...TEST_REQUEST, id } })).toMatchObject({ status: 404 });
    await admin.call(agencyEndpoints.update, { params: { id: otherPartner.user.agencyId }, body: { active: false } });
    await expect(addTestRequest(otherPartner)).rejects.toThrow("AGENCY_ARCHIVED");
  });

  it("pages each view in its own order", async () => {
    server.clock.setTime("2027-08-07T20:00:00Z");
    const user = await addTestPartner(company);
    for (const day of [5, 6, 7]) await addAcceptedTestRequest(company, user, { start: `2027-08-0${day}T10:00:00Z` });
    await addTestRequest(user, { start: "2027-08-08T10:00:00Z" });

    async function listDays(view, cursor) {
      const { items, nextCursor } = await user.call(endpoints.list, { query: { view, cursor, limit: 1 } });
      return [new Date(items[0].start).getUTCDate(), ...(nextCursor ? await listDays(view, nextCursor) : [])];
    }
    expect([await listDays("pending"), await listDays("upcoming"), await listDays("past")]).toEqual([
      [8],
      [7, 8],
      [6, 5],
    ]);
  });

  it("edits and withdraws only while pending", async () => {
    const request = await addTestRequest(partner, { notes: "Golf bags" });
    expect((await sendAction(partner, "update", request, { passengerCount: 5 })).data).toMatchObject({
      passengerCount: 5,
      notes: "Golf bags",
    });
    expect((await sendAction(partner, "withdraw", request)).data.state).toBe("withdrawn");
    expect(await listAlerts(admin, request)).toEqual([]);
    expect(await sendAction(admin, "accept", request)).toMatchObject(REFUSED_TRANSITION);

    const accepted = await addAcceptedTestRequest(company, partner);
    expect(await sendAction(partner, "update", accepted, { passengerCount: 5 })).toMatchObject(REFUSED_TRANSITION);
    expect(await sendAction(partner, "withdraw", accepted)).toMatchObject(REFUSED_TRANSITION);
  });
});

describe("answering", () => {
  it("creates one linked draft service under concurrent acceptance, and tells the partner once", async () => {
    const request = await addTestRequest(partner, {
      externalReference: "ROOM-204",
      notes: "Golf bags",
      passengerPhone: "+447700900101",
    });
    expect(await listAlerts(admin, request)).toMatchObject([{ kind: "request_pending" }]);
    const results = await Promise.all([1, 2, 3, 4].map(() => sendAction(admin, "accept", request, { price: 100 })));

    const { items } = await admin.call(serviceEndpoints.list, { query: { search: "ROOM-204" } });
    expect(items).toMatchObject([
      {
        state: "draft",
        price: 100,
        agencyId: partner.user.agencyId,
        transferRequestId: request.id,
        notes: "Golf bags",
        passengers: [{ name: "Ingrid Solberg", phone: "+447700900101", count: 2 }],
      },
    ]);
    expect(results.map(({ data }) => data.serviceId)).toEqual(Array(4).fill(items[0].id));
    expect(await listAlerts(admin, request)).toEqual([]);
    expect(await listAlerts(partner, request)).toMatchObject([{ details: { answerKind: "accepted" } }]);
    expect(await listEmails(request)).toMatchObject([
      { subject: "Solicitud aceptada · Ingrid Solberg · 07/08/2027 12:00", text: expect.stringContaining("110,00") },
    ]);
  });

  it("refuses to accept a version that the partner has since edited", async () => {
    const request = await addTestRequest(partner);
    await sendAction(partner, "update", request, { dropoff: "Sevilla" });
    expect((await sendAction(admin, "accept", request, { version: request.version })).error.code).toBe(
      "VERSION_CONFLICT",
    );
  });

  it("declines with a reason, and emails it in the user's language after an SMTP failure", async () => {
    const user = await addTestPartner(company);
    await user.call(reminderEndpoints.updatePreferences, { body: { language: "en" } });
    const request = await addTestRequest(user);
    expect(await sendAction(admin, "decline", request)).toMatchObject({ status: 400 });

    server.smtp.mode = "fail";
    const { data } = await sendAction(admin, "decline", request, { reason: "Fully booked" });
    expect(data).toMatchObject({ state: "declined", answerReason: "Fully booked", serviceId: null });
    expect(await listEmails(request, user)).toEqual([]);
    server.smtp.mode = "accept";
    expect(await listEmails(request, user)).toMatchObject([{ text: expect.stringContaining("Reason: Fully booked") }]);
  });

  it("follows the service to closed, and names driver and plate only once confirmed", async () => {
    const request = await addAcceptedTestRequest(company, partner);
    await updateService(request, driver.assignment);
    expect((await getRequest(request)).service).toMatchObject({ stage: "booked", driverName: null, plate: null });

    const stagesByAction = {
      confirm: "confirmed",
      start: "en_route",
      arrive: "arrived",
      board: "on_board",
      close: "completed",
    };
    for (const [type, stage] of Object.entries(stagesByAction)) {
      await sendDriverAction(driver, request.serviceId, { type, startKm: 1000, endKm: 1060 });
      expect((await getRequest(request)).service).toMatchObject({
        stage,
        driverName: "Nuria Campos",
        plate: driver.vehicle.plate,
      });
    }
  });

  it("tells the partner when the office moves or cancels the service", async () => {
    const request = await addAcceptedTestRequest(company, partner);
    await updateService(request, { start: LATER_START, pickup: "Ronda" });
    expect(await getRequest(request)).toMatchObject({ start: LATER_START, pickup: "Ronda", answerKind: "rescheduled" });
    expect((await listEmails(request)).at(-1).subject).toBe(
      "Nueva hora de recogida · Ingrid Solberg · 07/08/2027 15:00",
    );

    await admin.call(serviceEndpoints.cancel, { params: { id: request.serviceId }, body: { reason: "Late payer" } });
    expect(await getRequest(request)).toMatchObject({
      answerKind: "cancelled",
      answerReason: null,
      service: { stage: "cancelled" },
    });
    const { subject, text } = (await listEmails(request)).at(-1);
    expect(subject).toContain("Traslado cancelado");
    expect(text).not.toContain("Late payer");
  });
});

describe("amending", () => {
  it("applies a change only when the office accepts it, and keeps the office's notes", async () => {
    const request = await addAcceptedTestRequest(company, partner, { notes: "Golf bags" });
    await updateService(request, { ...driver.assignment, notes: "Golf bags\nUse the side door" });
    await advanceTestService(driver, request.serviceId, "confirmed");
    await sendAction(partner, "requestChange", request, { start: LATER_START, passengerCount: 4, notes: "Skis" });
    expect(await getService(request)).toMatchObject({ start: TEST_REQUEST.start, state: "confirmed" });
    expect(await listAlerts(admin, request)).toMatchObject([{ details: { amendmentKind: "change" } }]);

    const { data } = await sendAction(admin, "acceptAmendment", request, { price: 120 });
    expect(data).toMatchObject({ start: LATER_START, notes: "Skis", amendment: null, answerKind: "change_accepted" });
    expect(await getService(request)).toMatchObject({
      start: LATER_START,
      state: "assigned",
      price: 120,
      notes: "Skis\nUse the side door",
      passengers: [{ count: 4 }],
    });
  });

  it("keeps the service when a cancellation is declined or withdrawn, and cancels it with a fee when accepted", async () => {
    const request = await addAcceptedTestRequest(company, partner);
    await sendAction(partner, "requestCancellation", request);
    const { data } = await sendAction(admin, "declineAmendment", request, { reason: "Too late" });
    expect(data).toMatchObject({ amendment: null, answerKind: "cancellation_declined", service: { stage: "booked" } });

    await sendAction(partner, "requestCancellation", request);
    await sendAction(partner, "withdrawAmendment", request);
    expect(await sendAction(admin, "acceptAmendment", request)).toMatchObject(REFUSED_TRANSITION);

    await sendAction(partner, "requestCancellation", request, { reason: "Flight cancelled" });
    expect((await sendAction(admin, "acceptAmendment", request, { cancellationFee: 25 })).data.answerKind).toBe(
      "cancellation_accepted",
    );
    expect(await getService(request)).toMatchObject({
      state: "cancelled",
      cancellationFee: 25,
      cancelReason: "Viajes Levante: Flight cancelled",
    });
  });

  it("refuses an empty change, and drops a pending one when the service closes", async () => {
    const request = await addAcceptedTestRequest(company, partner);
    expect((await sendAction(partner, "requestChange", request, TEST_REQUEST)).error.code).toBe("NOTHING_TO_CHANGE");
    await sendAction(partner, "requestChange", request, { passengerCount: 3 });
    await updateService(request, driver.assignment);
    await advanceTestService(driver, request.serviceId, "closed");

    expect(await getRequest(request)).toMatchObject({ amendment: null, passengerCount: 2 });
    expect(await sendAction(partner, "requestCancellation", request)).toMatchObject(REFUSED_TRANSITION);
  });
});

it("lets a dispatcher invite portal users, and never returns the link of another kind of user", async () => {
  const dispatcher = await addTestUser(company, { role: "dispatcher" });
  const params = { id: partner.user.agencyId };
  const sendInvitation = (body) =>
    dispatcher.send(agencyUserEndpoints.invite, { params, body: { name: "Elena", ...body } });
  const first = await sendInvitation({ email: "elena@test.example", role: "admin" });
  const second = await sendInvitation({ email: "elena@test.example" });

  expect(second.data).toMatchObject({ id: first.data.id, role: "partner", agencyId: params.id });
  expect(second.data.invitation.token).not.toBe(first.data.invitation.token);
  expect((await dispatcher.call(agencyUserEndpoints.list, { params })).items).toHaveLength(2);

  const invitedAdmin = { id: randomUUID(), name: "Owner", email: "owner@test.example", role: "admin" };
  await admin.call(userEndpoints.invite, { body: invitedAdmin });
  expect(await sendInvitation({ email: invitedAdmin.email })).toMatchObject({ status: 409 });
  expect(await sendInvitation({ email: partner.user.email })).toMatchObject({ status: 409 });
  expect((await sendInvitation({ id: invitedAdmin.id, email: "new@test.example" })).data.role).toBe("partner");
});
