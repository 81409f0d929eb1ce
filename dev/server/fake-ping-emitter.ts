import { findExpiredDocument } from "@traslia/shared/domain/fleet/documents";
import { setTimeout as delay } from "node:timers/promises";
import { HubConnectionState, type HubConnection } from "@microsoft/signalr";
import { narrowToRole } from "@traslia/shared/contract/core/endpoint";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { SEND_POSITION_METHOD } from "@traslia/shared/contract/hub";
import type { PingReceipt } from "@traslia/shared/contract/locations";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import { userEndpoints } from "@traslia/shared/contract/users";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { getEmptyKm, getInterval } from "@traslia/shared/domain/assignment/travel";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "../demo/demo-logins";
import { generateBooking } from "../demo/generate-bookings";
import { createRandom } from "../demo/random";
import { getScriptedPing } from "../demo/scripted-route";
import { connectTestHub } from "../testing/hub-client";
import { signInTestUser, type TestUser } from "../testing/test-company";
import type { LocalServer } from "./start-local-server";

/** Shorter than a phone's interval, so that the movement is visible. */
const EMIT_INTERVAL_MS = 5000;
const MIN_TRIP_COUNT = 3;

type Trip = { service: Service; driver: TestUser; connection: HubConnection };

/**
 * Stands in for the demo drivers' phones, through the real API and hub. It finishes the services that were in progress
 * at start-up and books taxi trips when few are left. It never acts for the driver of the test login.
 */
export class FakePingEmitter {
  private readonly trips = new Set<Trip>();

  private constructor(
    private readonly server: LocalServer,
    private readonly admin: TestUser,
    private readonly emailsByDriverId: Map<string | null, string>,
  ) {}

  static async create(server: LocalServer): Promise<FakePingEmitter> {
    const admin = await signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS.admin);
    const { items: users } = await admin.call(userEndpoints.list);
    const driverUsers = users.filter(
      ({ driverId, email, active }) => active && driverId && email !== DEMO_EMAILS.driver,
    );
    const emitter = new FakePingEmitter(server, admin, new Map(driverUsers.map((user) => [user.driverId, user.email])));

    const { items: services } = await admin.call(serviceEndpoints.list, { query: { state: "started" } });
    for (const service of services.filter(({ driverId }) => emitter.emailsByDriverId.has(driverId))) {
      await emitter.addTrip(service.driverId, async () => service).catch(logFailure);
    }
    return emitter;
  }

  async runLoop(): Promise<never> {
    for (;;) {
      await this.emitPings().catch(logFailure);
      await delay(EMIT_INTERVAL_MS);
    }
  }

  async emitPings(): Promise<void> {
    const now = this.server.clock.now().toISOString();
    for (const trip of [...this.trips]) {
      // A trip whose step fails is abandoned.
      this.trips.delete(trip);
      if (await this.advanceTrip(trip, now)) this.trips.add(trip);
      else await trip.connection.stop();
    }
    if (this.trips.size < MIN_TRIP_COUNT) await this.bookTrip(now);
  }

  private async addTrip(driverId: string | null, startService: (driver: TestUser) => Promise<Service>): Promise<void> {
    const driver = await signInTestUser(this.server, DEMO_COMPANY_CODE, this.emailsByDriverId.get(driverId)!);
    const service = await startService(driver);
    this.trips.add({ service, driver, connection: (await connectTestHub(this.server.url, driver)).connection });
  }

  /** Returns whether the trip continues. */
  private async advanceTrip({ service, driver, connection }: Trip, now: string): Promise<boolean> {
    if (connection.state === HubConnectionState.Disconnected) await connection.start();
    const { shouldStop } = await connection.invoke<PingReceipt>(SEND_POSITION_METHOD, getScriptedPing(service, now));
    if (shouldStop) return false;
    if (Date.parse(now) < getInterval(service).endMs) return true;

    const endKm = (service.startKm ?? 0) + Math.round(getEmptyKm(service, service) ?? 0);
    await driver.call(serviceEndpoints.performAction, {
      params: service,
      body: { type: "close", occurredAt: now, endKm },
    });
    return false;
  }

  private async bookTrip(now: string): Promise<void> {
    const random = createRandom(now);
    const date = now.slice(0, 10);
    const candidates = (await this.admin.call(driverEndpoints.list)).items.filter(
      ({ id, status, defaultVehicleId, documentExpiries }) =>
        status === "available" &&
        !findExpiredDocument(documentExpiries, date, date) &&
        defaultVehicleId &&
        this.emailsByDriverId.has(id),
    );
    if (candidates.length === 0) return;

    const { id: driverId, defaultVehicleId: vehicleId } = random.pickItem(candidates);
    const start = addMilliseconds(now, -random.pickInteger(1, 15) * MINUTE_MS);
    const booking = { ...generateBooking(random, date), kind: "taxi" as const, start, driverId, vehicleId };
    await this.addTrip(driverId, async (driver) => {
      const service = await this.admin.call(serviceEndpoints.create, { body: booking });
      const { performAction } = serviceEndpoints;
      const { vehicle } = await driver.call(narrowToRole(serviceEndpoints.get, "driver"), { params: service });
      await driver.call(performAction, {
        params: service,
        body: { type: "confirm", occurredAt: start },
      });
      await driver.call(vtcEndpoints.communicate, { params: service, body: {} });
      const startKm = vehicle?.odometerKm ?? 0;
      await driver.call(performAction, { params: service, body: { type: "start", occurredAt: start, startKm } });
      return { ...service, startKm };
    });
  }
}

function logFailure(error: Error): void {
  console.warn(`Ping emitter: ${error.message}`);
}
