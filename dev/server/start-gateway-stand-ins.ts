import { FakeAeatServer } from "../aeat/fake-aeat-server";
import { FakeSmtpServer } from "../mail/fake-smtp-server";
import { FakeVtcRegisterServer } from "../vtc-register/fake-vtc-register-server";
import { FakeClock } from "./fake-clock";

export type GatewayStandIns = {
  clock: FakeClock;
  aeat: FakeAeatServer;
  vtcRegister: FakeVtcRegisterServer;
  smtp: FakeSmtpServer;
  /** The settings that point a server at these stand-ins. */
  gatewayEnvironment: Record<string, string>;
  stop: () => Promise<void>;
};

/** Starts the stand-ins for the tax agency, the VTC register and the mail server, on free loopback ports. */
export async function startGatewayStandIns(): Promise<GatewayStandIns> {
  const clock = new FakeClock();
  const aeat = await FakeAeatServer.start(clock);
  const vtcRegister = await FakeVtcRegisterServer.start(clock);
  const smtp = await FakeSmtpServer.start();
  return {
    clock,
    aeat,
    vtcRegister,
    smtp,
    gatewayEnvironment: {
      ...aeat.environment,
      VTC_REGISTER_URL: vtcRegister.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: "Traslia <avisos@traslia.example>",
    },
    async stop() {
      await Promise.all([aeat.stop(), vtcRegister.stop(), smtp.stop()]);
    },
  };
}
