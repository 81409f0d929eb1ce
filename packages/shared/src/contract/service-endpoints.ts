import { z } from "zod";
import { SERVICE_STATES } from "../domain/services/service-states";
import { auditEntrySchema } from "./audit-entries";
import { defineEndpoint } from "./core/endpoint";
import {
  allowBlank,
  booleanQueryField,
  createOptionalTextField,
  dateField,
  idField,
  netPriceField,
  odometerField,
  reasonField,
} from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";
import { expectedVersionShape, idParamsSchema, requestIdShape } from "./core/resource";
import { driverActionSchema } from "./driver-actions";
import { officeClosingSchema, serviceResultSchema } from "./service-results";
import {
  driverServiceSchema,
  newServiceSchema,
  serviceDetailSchema,
  serviceFieldsSchema,
  serviceOutlineSchema,
  serviceSchema,
  serviceWithRecordsSchema,
} from "./services";

const serviceQuerySchema = pageQuerySchema.extend({
  from: dateField.optional(),
  to: dateField.optional(),
  /** Also returns services from before `from` that are still assigned, confirmed or started. */
  includeOpen: booleanQueryField.optional(),
  state: z.enum(SERVICE_STATES).optional(),
  driverId: idField.optional(),
  vehicleId: idField.optional(),
  search: createOptionalTextField(100).optional(),
  isDescending: booleanQueryField.optional(),
});

/** Extends a change to the later services of the same series that have not started. */
const seriesScopeShape = { appliesToFollowing: z.boolean().optional() };

const serviceChangesSchema = serviceFieldsSchema.partial().extend({
  ...expectedVersionShape,
  ...seriesScopeShape,
  /** Required to change the driver or vehicle of a started service. */
  reason: allowBlank(reasonField).optional(),
  /** With `reason`: the odometer reading of the vehicle that was in use. */
  handoverKm: odometerField.nullish(),
  /** Adds each address that gets its first municipality to the saved addresses. */
  savesAddresses: z.boolean().optional(),
  ...serviceResultSchema.partial().shape,
});

const cancellationSchema = z.object({
  ...seriesScopeShape,
  ...requestIdShape,
  reason: reasonField,
  cancellationFee: netPriceField.nullish(),
});

export type ServiceQuery = z.output<typeof serviceQuerySchema>;
export type ServiceChanges = z.output<typeof serviceChangesSchema>;
export type Cancellation = z.output<typeof cancellationSchema>;

export const serviceEndpoints = {
  list: defineEndpoint({
    summary: "List services in order of start; a driver gets only their own",
    method: "GET",
    path: "/services",
    permission: "services:read",
    entities: ["services"],
    query: serviceQuerySchema,
    response: createPageSchema(serviceSchema),
    responseByRole: { driver: createPageSchema(driverServiceSchema) },
  }),
  listOutlines: defineEndpoint({
    summary: "List only the time, route, state and assignment of services",
    method: "GET",
    path: "/services/outlines",
    permission: "services:manage",
    entities: ["services"],
    query: serviceQuerySchema,
    response: createPageSchema(serviceOutlineSchema),
  }),
  get: defineEndpoint({
    summary: "Read a service",
    method: "GET",
    path: "/services/:id",
    permission: "services:read",
    entities: ["services"],
    params: idParamsSchema,
    response: serviceWithRecordsSchema,
    responseByRole: { driver: driverServiceSchema },
  }),
  create: defineEndpoint({
    summary: "Create a service",
    method: "POST",
    path: "/services",
    permission: "services:manage",
    entities: ["services"],
    body: newServiceSchema,
    response: serviceDetailSchema,
  }),
  update: defineEndpoint({
    summary: "Edit or assign a service",
    method: "PATCH",
    path: "/services/:id",
    permission: "services:manage",
    entities: ["services"],
    params: idParamsSchema,
    body: serviceChangesSchema,
    response: serviceDetailSchema,
  }),
  cancel: defineEndpoint({
    summary: "Cancel a service",
    method: "POST",
    path: "/services/:id/cancel",
    permission: "services:manage",
    entities: ["services"],
    params: idParamsSchema,
    body: cancellationSchema,
    response: serviceDetailSchema,
  }),
  listHistory: defineEndpoint({
    summary: "List a service's changes, newest first",
    method: "GET",
    path: "/services/:id/history",
    permission: "services:manage",
    entities: ["services"],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
  performAction: defineEndpoint({
    summary: "Record a driver's action; a former driver receives only the service's id",
    method: "POST",
    path: "/services/:id/actions",
    permission: "services:drive",
    entities: ["services"],
    params: idParamsSchema,
    body: driverActionSchema,
    response: z.union([driverServiceSchema, z.strictObject({ id: z.string() })]),
  }),
  closeForDriver: defineEndpoint({
    summary: "Close a service on behalf of its driver; requires the setting allowOfficeClose",
    method: "POST",
    path: "/services/:id/close",
    permission: "services:closeForDriver",
    entities: ["services"],
    params: idParamsSchema,
    body: officeClosingSchema,
    response: serviceSchema,
  }),
};
