import type { SessionUser } from "@traslia/shared/contract/auth";
import { listScreenPaths } from "./screen-paths";

type Row = Record<string, unknown>;

/** Returns the id of the first row of `table` that passes `filter`. */
type FindId = (table: string, filter?: (row: Row, user: SessionUser) => unknown) => string;

type VisitContext = { findId: FindId; invitationToken: string; resetToken: string };
type ParameterSource = (context: VisitContext) => string;

/** A screen definition's path with an optional query string, and one value per `:parameter`. */
type Visit = [path: string, ...parameters: ("new" | ParameterSource)[]];

function selectId(...criteria: Parameters<FindId>): ParameterSource {
  return ({ findId }) => findId(...criteria);
}

const invitationToken: ParameterSource = (context) => context.invitationToken;
const resetToken: ParameterSource = (context) => context.resetToken;
const serviceId = selectId("services", (row) => row.state === "confirmed");
const driverId = selectId("drivers");
const vehicleId = selectId("vehicles");
const invoiceId = selectId("invoices", (row) => row.type === "F1" && row.state === "issued");
const quoteId = selectId("quotes", (row) => row.state === "draft");
const ownServiceId = selectId("services", (row, user) => row.driver_id === user.driverId && row.state === "confirmed");
const ownRequestId = selectId(
  "transfer_requests",
  (row, user) => row.agency_id === user.agencyId && row.state === "pending",
);

const SIGNED_OUT_VISITS: Visit[] = [
  ["sign-in"],
  ["forgot-password"],
  ["sign-up"],
  ["sso"],
  ["invitation?token=:token", invitationToken],
  ["reset-password?token=:token", resetToken],
  ["privacy"],
];

const DRIVER_VISITS: Visit[] = [
  ["today"],
  ["upcoming"],
  ["route-sheet"],
  ["expenses"],
  ["past"],
  ["outbox"],
  ["alerts"],
  ["documents"],
  ["more"],
  ["services/:id", ownServiceId],
  ["services/:id/close", ownServiceId],
  ["services/:id/sign", ownServiceId],
  ["services/:id/route-sheet", ownServiceId],
  ["settlements"],
  ["settlements/:id", selectId("settlements", (row, user) => row.party_id === user.driverId)],
];

const PARTNER_VISITS: Visit[] = [
  [""],
  ["requests"],
  ["requests/:id", ownRequestId],
  ["requests/:id/edit", ownRequestId],
  ["commissions"],
  ["settlements"],
  ["invoices"],
  ["invoices/:id", selectId("invoices", (row, user) => row.agency_id === user.agencyId)],
  ["alerts"],
  ["more"],
];

/** Office screens that take parameters, or whose path another role shares. */
const OFFICE_VISITS: Visit[] = [
  ["alerts"],
  ["more"],
  ["requests"],
  ["requests/:id", selectId("transfer_requests", (row) => row.state === "pending")],
  ["services/:id", serviceId],
  ["services/:id/edit", serviceId],
  ["services/:id/copy", serviceId],
  ["services/:id/vtc", serviceId],
  ["services/:id/vtc/edit", serviceId],
  ["import/:id", selectId("imports")],
  ["quotes/:id", quoteId],
  ["quotes/:id/edit", quoteId],
  ["invoices"],
  ["invoices/:id", invoiceId],
  ["invoices/:id/rectify", invoiceId],
  ["invoices/:id/replace", selectId("invoices", (row) => row.type === "F2")],
  ["settlements"],
  ["settlements/:id", selectId("settlements")],
  ["settlements/pending/:partyId?from=2027-08-01&to=2027-08-07", driverId],
  ["vehicles/:id", vehicleId],
  ["vehicles/:id/edit", vehicleId],
  ["vehicles/:vehicleId/maintenance/:id", vehicleId, "new"],
  ["vehicles/:vehicleId/workshop/:id", vehicleId, "new"],
  ["drivers/:id", driverId],
  ["drivers/:id/edit", driverId],
  ["drivers/:id/shifts", driverId],
  ["drivers/:driverId/absences/:id", driverId, "new"],
  ["documents/:id", selectId("documents")],
  ["agencies/:id", selectId("agencies")],
  ["agencies/:agencyId/invite", selectId("agencies")],
  ["clients/:id", selectId("clients")],
  ["tariffs/:id", selectId("tariffs")],
  ["zones/:id", selectId("zones")],
  ["addresses/:id", selectId("saved_addresses")],
  ["settings/users/:id", selectId("users")],
  ["settings/errors/:id", selectId("error_logs")],
];

const listedPaths = new Set(
  [...SIGNED_OUT_VISITS, ...DRIVER_VISITS, ...PARTNER_VISITS, ...OFFICE_VISITS].map(([path]) => path.split("?")[0]),
);

/**
 * The admin visits every path that no list above names. That visit fails if the path has a parameter or belongs to
 * another role, so no screen can be left out.
 */
export const VISITS_BY_ROLE = {
  admin: [
    ...listScreenPaths()
      .filter((path) => !listedPaths.has(path))
      .map((path): Visit => [path]),
    ...OFFICE_VISITS,
  ],
  driver: DRIVER_VISITS,
  partner: PARTNER_VISITS,
  anonymous: SIGNED_OUT_VISITS,
};

export function buildVisitUrl([path, ...parameters]: Visit, context: VisitContext): string {
  return `/${path}`.replace(/:\w+/g, (name) => {
    const parameter = parameters.shift();
    if (!parameter) throw new Error(`Path "${path}" needs a value for ${name} in screen-visits.ts`);
    return typeof parameter === "string" ? parameter : parameter(context);
  });
}
