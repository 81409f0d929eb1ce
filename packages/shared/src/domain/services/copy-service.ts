import { serviceFieldsSchema, type Service, type ServiceFields } from "../../contract/services";

const COPIED_FIELDS = serviceFieldsSchema
  .omit({
    start: true,
    contractedAt: true,
    driverId: true,
    vehicleId: true,
  })
  .keyof().options;

type CopiedFields = Omit<ServiceFields, "start" | "contractedAt" | "driverId" | "vehicleId">;

/** The booking without its times and assignment. A booking reference identifies one booking, so it is not copied. */
export function copyServiceFields(service: Service): CopiedFields {
  const fields = Object.fromEntries(COPIED_FIELDS.map((field) => [field, service[field]])) as CopiedFields;
  return { ...fields, externalReference: null };
}

/** The second leg of the same booking: every `pickup…` field swaps with its `dropoff…` twin. */
export function getReturnFields(service: Service): CopiedFields {
  const entries = Object.entries(copyServiceFields(service)).map(([field, value]) => [
    field.replace(/^(pickup|dropoff)/, (prefix) => (prefix === "pickup" ? "dropoff" : "pickup")),
    value,
  ]);
  return { ...Object.fromEntries(entries), externalReference: service.externalReference, flightNumber: null };
}
