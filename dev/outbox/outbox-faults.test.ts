import { randomUUID } from "node:crypto";
import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { expect, it, vi } from "vitest";
import { DEMO_PASSWORD } from "../demo/demo-logins";
import { createRandom } from "../demo/random";
import { createTestCompany } from "../testing/test-company";
import { createTestPhoto } from "../testing/test-images";
import { addTestDriver, addTestService } from "../testing/test-records";
import { setUpTestServer } from "../testing/vitest-server";
import { createFakeNativeModules } from "./fake-native-modules";
import { createFakeNetwork } from "./fake-network";
import { FakeProcess, FAULTS } from "./fake-process";

const SEED_COUNT = Number(process.env.OUTBOX_SEED_COUNT ?? 6);
const STEP_COUNT = 60;
const PHOTO = { uri: "camera.jpeg", name: "photo.jpeg", type: "image/jpeg" };
const OUTBOX_MODULES = [
  "apply-entries",
  "edit-outbox",
  "outbox-store",
  "schedule-cache",
  "schedule-query",
  "send-outbox",
  "start-outbox",
];
const APP_MODULES = [
  "store/session-store",
  "services/dependencies",
  "services/api/query-client",
  ...OUTBOX_MODULES.map((name) => `services/outbox/${name}`),
];
const ACTION_TYPES_BY_STATE = {
  assigned: ["confirm", "confirm", "confirm", "confirm", "confirm", "confirm", "decline"],
  confirmed: ["start", "start", "start"],
  started: ["arrive", "board", "close"],
};

const server = await setUpTestServer();
const company = await createTestCompany(server);
const { admin } = company;
const otherDriver = await addTestDriver(company, "Omar Benali");

/** Loads a new instance of the app's real session, API client and outbox modules. */
async function launchApp(device, user, clock) {
  const appProcess = new FakeProcess(device);
  vi.resetModules();
  for (const [name, exports] of Object.entries(createFakeNativeModules(appProcess))) vi.doMock(name, () => exports);
  const app = { appProcess, runUntilCrash: (promise) => Promise.race([promise, appProcess.termination]) };
  for (const name of APP_MODULES) Object.assign(app, await import(/* @vite-ignore */ "@/" + name));

  app.setDependencies({ serverUrl: server.url, clock, httpAdapter: createFakeNetwork(appProcess, server) });
  app.useSessionStore.setState({ user });
  void appProcess.termination.then(app.startOutbox(user.id));
  app.refreshSchedule = () =>
    app.runUntilCrash(app.queryClient.prefetchQuery({ ...app.getScheduleQueryOptions(), staleTime: 0 }));
  app.listServices = () => app.listOwnServices(app.getCachedSchedule(), app.useOutboxStore.getState().entries);
  await app.refreshSchedule();
  return app;
}

function applyOfficeChange(random, id, driver) {
  const change = random.pickItem([
    null,
    otherDriver.assignment,
    driver.assignment,
    { pickup: `Gate ${random.pickInteger(1, 99)}` },
  ]);
  return admin.send(change ? serviceEndpoints.update : serviceEndpoints.cancel, {
    params: { id },
    body: { ...change, reason: "Test" },
  });
}

/** Queues actions for two services that the office then reassigns and cancels. The random steps may cause no conflict. */
async function queueConflictingActions(app, [reassignedId, cancelledId]) {
  const attempts = [];
  for (const serviceId of [reassignedId, cancelledId]) {
    const { routeSheetHash } = app.listServices().find(({ id }) => id === serviceId);
    for (const [index, type] of ["confirm", "start"].entries()) {
      const action = {
        id: randomUUID(),
        type,
        startKm: 10,
        routeSheetHash,
        occurredAt: `2027-08-01T08:0${index}:00.000Z`,
      };
      await app.enqueueAction(serviceId, action, null);
      attempts.push({ serviceId, action, photo: null, result: "saved" });
    }
  }
  await admin.call(serviceEndpoints.update, { params: { id: reassignedId }, body: otherDriver.assignment });
  await admin.call(serviceEndpoints.cancel, { params: { id: cancelledId }, body: { reason: "Test" } });
  return attempts;
}

/** Runs random steps under faults, then lets the outbox drain. Returns every attempt to record an action. */
async function simulateDay(seed, driver, serviceIds, injectedFaults) {
  const random = createRandom(`steps:${seed}`);
  const credentials = { companyCode: company.code, email: driver.user.email, password: DEMO_PASSWORD };
  const { refreshToken } = await driver.call(authEndpoints.login, { body: credentials });
  const keychain = new Map([["traslia.refreshToken", refreshToken]]);
  const files = new Map([[PHOTO.uri, await createTestPhoto()]]);
  const device = { storage: new Map(), keychain, files, isOffline: false, random: null, injectedFaults };
  let deviceTimeMs = 0;
  const clock = { now: () => new Date(deviceTimeMs) };
  /** Absent once the office has changed the service, or a crash has hidden whether an action was stored. */
  const expectedStates = new Map(serviceIds.map((id) => [id, "assigned"]));

  let app = await launchApp(device, driver.user, clock);
  device.isOffline = true;
  const attempts = await queueConflictingActions(app, serviceIds);
  device.isOffline = false;
  device.random = createRandom(`faults:${seed}`);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    // The clock jumps both ways. Its milliseconds identify the step.
    deviceTimeMs = Date.parse("2027-08-07") + random.pickInteger(-9000, 9000) * DAY_MS + stepIndex;
    while (!app.appProcess.isAlive) app = await launchApp(device, driver.user, clock);
    const serviceId = random.pickItem(serviceIds.slice(2));
    const service = app.listServices().find(({ id }) => id === serviceId);
    if (expectedStates.has(serviceId))
      expect(service?.state ?? "draft", `seed ${seed}`).toBe(expectedStates.get(serviceId));

    if (random.pickBoolean(12)) {
      expectedStates.delete(serviceId);
      await applyOfficeChange(random, serviceId, driver);
    }
    if (service) {
      const type = random.pickItem([...(ACTION_TYPES_BY_STATE[service.state] ?? []), "add_expense", "add_incident"]);
      const values = {
        startKm: 10,
        endKm: 20,
        category: "toll",
        amount: 4.1,
        paidBy: "driver",
        text: "Delay",
        reason: "Sick",
      };
      const action = {
        ...values,
        id: randomUUID(),
        type,
        occurredAt: clock.now().toISOString(),
        routeSheetHash: service.routeSheetHash,
      };
      const photo = type.startsWith("add_") && random.pickBoolean(40) ? PHOTO : null;
      const saving = app.enqueueAction(serviceId, action, photo).then(
        () => "saved",
        (error) => error.code,
      );
      const result = await app.runUntilCrash(saving);
      attempts.push({ serviceId, action, photo, result });

      const nextState = { confirm: "confirmed", decline: "draft", start: "started", close: "closed" }[type];
      if (nextState && result === "terminated") expectedStates.delete(serviceId);
      if (nextState && result === "saved" && expectedStates.has(serviceId)) expectedStates.set(serviceId, nextState);
    }
    if (random.pickBoolean(15)) device.isOffline = !device.isOffline;
    if (random.pickBoolean(15)) await app.refreshSchedule();
    if (random.pickBoolean(40)) await app.runUntilCrash(app.sendOutbox());
  }

  app.appProcess.kill();
  app = await launchApp(Object.assign(device, { isOffline: false, random: null }), driver.user, clock);
  await app.sendOutbox();
  app.appProcess.kill();
  expect(
    [...device.storage.keys()].filter((key) => key.includes("outbox")),
    `seed ${seed}`,
  ).toEqual([]);
  return attempts;
}

async function readServerState(serviceId) {
  const params = { id: serviceId };
  const { expenses, incidents } = await admin.call(serviceEndpoints.get, { params });
  const listReviews = async (state) =>
    (await admin.call(actionReviewEndpoints.list, { query: { serviceId, state } })).items;
  return {
    records: [...expenses, ...incidents],
    appliedTimes: (await admin.call(serviceEndpoints.listHistory, { params })).items
      .flatMap(({ occurredAt }) => occurredAt ?? [])
      .reverse(),
    reviews: [...(await listReviews("pending")), ...(await listReviews("dismissed"))],
  };
}

it(
  "applies each saved action exactly once or stores it for review, in order, under every fault",
  async () => {
    const injectedFaults = new Set();
    const reviewCodes = new Set();

    for (let seed = 0; seed < SEED_COUNT; seed += 1) {
      server.clock.setTime("2027-08-01T08:00:00Z");
      const driver = await addTestDriver(company);
      const services = await Promise.all(Array.from({ length: 8 }, () => addTestService(company, driver.assignment)));
      const attempts = await simulateDay(
        seed,
        driver,
        services.map(({ id }) => id),
        injectedFaults,
      );

      for (const { id } of services) {
        const { records, appliedTimes, reviews } = await readServerState(id);
        const storedTimes = [
          ...appliedTimes,
          ...records.map(({ at }) => at),
          ...reviews.map(({ action }) => action.occurredAt),
        ];
        const serviceAttempts = attempts.filter(({ serviceId }) => serviceId === id);
        // An action whose write was interrupted may or may not have been stored.
        const expectedTimes = serviceAttempts
          .filter(
            ({ result, action }) =>
              result === "saved" || (result === "terminated" && storedTimes.includes(action.occurredAt)),
          )
          .map(({ action }) => action.occurredAt);

        expect(storedTimes.toSorted(), `seed ${seed}`).toEqual(expectedTimes.toSorted());
        expect(appliedTimes, `seed ${seed}`).toEqual(expectedTimes.filter((time) => appliedTimes.includes(time)));
        for (const record of records) {
          const { photo } = serviceAttempts.find(({ action }) => action.id === record.id);
          expect(Boolean(record.receiptUrl ?? record.photoUrl), `seed ${seed}`).toBe(photo !== null);
        }
        for (const { errorCode } of reviews) reviewCodes.add(errorCode);
      }
    }
    expect(injectedFaults).toEqual(new Set(FAULTS));
    expect([...reviewCodes]).toEqual(expect.arrayContaining(["INVALID_TRANSITION", "DRIVER_REPLACED"]));
  },
  SEED_COUNT * 60_000,
);
