import { MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { expect, it } from "vitest";
import { DEMO_COMPANY_CODE, DEMO_EMAILS } from "../demo/demo-logins";
import { loadDemoCompany } from "../demo/load-demo-company";
import { connectTestHub } from "../testing/hub-client";
import { signInTestUser } from "../testing/test-company";
import { setUpTestServer } from "../testing/vitest-server";
import { FakePingEmitter } from "./fake-ping-emitter";

const server = await setUpTestServer();

it("moves the demo fleet through the hub", async () => {
  server.clock.setTime("2027-08-07T08:40:00Z");
  await loadDemoCompany(server.dependencies, { dayRange: 0 });
  const { events } = await connectTestHub(
    server.url,
    await signInTestUser(server, DEMO_COMPANY_CODE, DEMO_EMAILS.admin),
  );
  const emitter = await FakePingEmitter.create(server);
  for (let step = 0; step < 2; step += 1) {
    server.clock.advanceTime(MINUTE_MS);
    await emitter.emitPings();
  }

  const hasMoved = ({ driverId, lng }) =>
    events.positionUpdated.some((other) => other.driverId === driverId && other.lng !== lng);
  await expect.poll(() => events.positionUpdated.some(hasMoved), { timeout: 20_000 }).toBe(true);
});
