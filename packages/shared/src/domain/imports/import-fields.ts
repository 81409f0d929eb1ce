export const IMPORT_KINDS = ["services", "drivers", "vehicles", "clients"] as const;

/** What a column can be mapped to, in the order in which the app offers it. */
export const FIELDS_BY_IMPORT_KIND = {
  services: [
    "date",
    "time",
    "pickup",
    "dropoff",
    "passengerName",
    "lastName",
    "phone",
    "passengerCount",
    "adultCount",
    "childCount",
    "infantCount",
    "externalReference",
    "status",
    "price",
    "currency",
    "flightNumber",
    "departureFlightNumber",
    "flightDate",
    "flightTime",
    "arrivalTime",
    "departureTime",
    "direction",
    "hotel",
    "airport",
    "returnDate",
    "returnTime",
    "returnFlightNumber",
    "luggageCount",
    "childSeatCount",
    "notes",
  ],
  drivers: ["name", "lastName", "phone", "taxId", "plate", "licenceExpiry", "capExpiry", "notes"],
  vehicles: ["plate", "make", "model", "seats", "inspectionExpiry", "insuranceExpiry", "notes"],
  clients: ["name", "lastName", "taxId", "address", "postalCode", "city", "countryCode", "email", "phone", "notes"],
} as const;

export const IMPORT_FIELDS = [...new Set(Object.values(FIELDS_BY_IMPORT_KIND).flat())];

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type RecordImportKind = Exclude<ImportKind, "services">;
export type ImportField<Kind extends ImportKind = ImportKind> = (typeof FIELDS_BY_IMPORT_KIND)[Kind][number];
