import { randomUUID } from "node:crypto";
import { HUB_PATH } from "@traslia/shared/contract/hub";
import { Router } from "express";
import type { Dependencies } from "../dependencies";
import { authorizeRequest } from "../middlewares/authentication";

/** SignalR's optional negotiation. It stores nothing, so the upgrade may reach another instance. */
export function createHubRouter(dependencies: Dependencies): Router {
  return Router().post(`${HUB_PATH}/negotiate`, (request, response) => {
    authorizeRequest(dependencies, request, "account:use");
    response.json({
      negotiateVersion: 1,
      connectionId: randomUUID(),
      connectionToken: randomUUID(),
      availableTransports: [{ transport: "WebSockets", transferFormats: ["Text"] }],
    });
  });
}
