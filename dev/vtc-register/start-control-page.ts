import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { FAKE_VTC_MODES, type FakeVtcRegisterServer } from "./fake-vtc-register-server";

const LISTED_EXCHANGE_COUNT = 30;

function renderPage({ mode: currentMode, exchanges }: FakeVtcRegisterServer): string {
  const buttons = FAKE_VTC_MODES.map(
    (mode) => `<button name="mode" value="${mode}" ${mode === currentMode ? "disabled" : ""}>${mode}</button>`,
  );
  const items = exchanges.slice(-LISTED_EXCHANGE_COUNT).map((item) => `<li>${item.operation}: ${item.resultCode}`);
  return `<!doctype html><html lang="en"><title>Fake VTC register</title><h1>Fake VTC register: ${currentMode}</h1>
    <form method="post">${buttons.join(" ")}</form><h2>Latest calls</h2><ul>${items.reverse().join("")}</ul>`;
}

/** A page on loopback that switches the mode of `register` during `npm run dev`. Returns its URL. */
export async function startControlPage(register: FakeVtcRegisterServer): Promise<string> {
  const server = createServer(async (request, response) => {
    const form = new URLSearchParams(await text(request));
    await register.setMode(FAKE_VTC_MODES.find((mode) => mode === form.get("mode")) ?? register.mode);
    response.setHeader("Content-Type", "text/html; charset=utf-8").end(renderPage(register));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
