import { ssoEndpoints } from "@traslia/shared/contract/sso";
import { deleteSsoConnection } from "../../repositories/sso-connections";
import { exchangeSsoCode, handleSsoCallback } from "../../use-cases/sso/finish-sso";
import { getSsoSettings, saveSsoSettings } from "../../use-cases/sso/sso-settings";
import { startSso } from "../../use-cases/sso/start-sso";
import { bindEndpoint, bindMultiTransactionEndpoint, bindPublicEndpoint, type Route } from "../bind-endpoint";
import { deliverSession } from "../refresh-cookie";

export const ssoRoutes: Route[] = [
  bindPublicEndpoint(ssoEndpoints.authorize, async (dependencies, { query }, { response }) => {
    response.redirect(await startSso(dependencies, query));
    return null;
  }),
  bindPublicEndpoint(ssoEndpoints.callback, async (dependencies, { query }, { response }) => {
    response.redirect(await handleSsoCallback(dependencies, query));
    return null;
  }),
  bindPublicEndpoint(ssoEndpoints.exchangeCode, async (dependencies, { body }, exchange) =>
    deliverSession(exchange, await exchangeSsoCode(dependencies, body), body.useCookie),
  ),
  bindEndpoint(ssoEndpoints.getSettings, getSsoSettings),
  bindMultiTransactionEndpoint(ssoEndpoints.saveSettings, (session, { body }) => saveSsoSettings(session, body)),
  bindEndpoint(ssoEndpoints.removeSettings, async (context) => {
    await deleteSsoConnection(context);
    return getSsoSettings(context);
  }),
];
