import type { ParseKeys } from "i18next";

/** `hidden` says only that the value changed. `options` is the prefix of the translation keys of an enum. */
export type ValueFormat =
  "amount" | "date" | "party" | "timeZone" | "hidden" | { unit: ParseKeys } | { options: string };

const percent = { unit: "auditLog.percent" } as const;
const minutes = { unit: "alerts.settings.units.minutes" } as const;
const hours = { unit: "alerts.settings.units.hours" } as const;
const days = { unit: "alerts.settings.units.days" } as const;

export const AUDIT_FIELDS: Record<string, [labelKey: ParseKeys, format?: ValueFormat]> = {
  name: ["fields.name"],
  email: ["fields.email"],
  phone: ["fields.phone"],
  role: ["users.role", { options: "users.roles" }],
  active: ["users.active"],
  driverId: ["users.driverRecord", "party"],
  agencyId: ["fields.agency", "party"],
  passwordHash: ["auth.password", "hidden"],
  ssoIssuer: ["sso.title"],

  taxId: ["fields.taxId"],
  address: ["fields.address"],
  logoFileId: ["settings.logo", "hidden"],
  timeZone: ["settings.timeZone", "timeZone"],
  defaultVat: ["settings.defaultVat", percent],
  taxType: ["invoices.settings.taxType", { options: "invoices.taxTypes" }],
  invoicingRegime: ["invoices.settings.regime", { options: "invoices.settings.regimes" }],
  invoiceSeries: ["auditLog.fields.invoiceSeries"],
  simplifiedSeries: ["auditLog.fields.simplifiedSeries"],
  rectifyingSeries: ["auditLog.fields.rectifyingSeries"],
  invoiceStartNumber: ["auditLog.fields.invoiceStartNumber"],
  simplifiedStartNumber: ["auditLog.fields.simplifiedStartNumber"],
  rectifyingStartNumber: ["auditLog.fields.rectifyingStartNumber"],
  paymentTermDays: ["invoices.settings.paymentTerm", days],
  invoiceFooter: ["invoices.settings.footer"],
  conflictWindowMinutes: ["settings.conflictWindowMinutes", minutes],
  turnaroundMinutes: ["settings.turnaroundMinutes", minutes],
  maxDutyMinutes: ["settings.maxDutyMinutes", minutes],
  minRestMinutes: ["settings.minRestMinutes", minutes],
  allowOfficeClose: ["serviceRecords.allowOfficeClose"],
  serviceReminderMinutes: ["alerts.settings.serviceReminderMinutes", minutes],
  reminderDays: ["alerts.settings.reminderDays", days],
  finalReminderDays: ["alerts.settings.finalReminderDays", days],
  dispatchAlertHours: ["alerts.settings.dispatchAlertHours", hours],
  deliveryAlertHours: ["alerts.settings.deliveryAlertHours", hours],
  locationRetentionDays: ["privacy.retention.locations", days],
  passengerRetentionMonths: ["privacy.retention.passengers", { unit: "privacy.retention.months" }],

  issuer: ["sso.issuer"],
  clientId: ["sso.clientId"],
  encryptedClientSecret: ["sso.clientSecret", "hidden"],
  subjectName: ["auditLog.fields.holder"],
  issuerName: ["auditLog.fields.issuer"],
  expiresAt: ["auditLog.fields.expiry", "date"],
  encryptedPrivateKey: ["auditLog.fields.privateKey", "hidden"],

  price: ["services.fields.price", "amount"],
  vatRate: ["services.fields.vatRate", percent],
  paymentMethod: ["services.fields.paymentMethod", { options: "services.paymentMethods" }],
  cancellationFee: ["services.fields.cancellationFee", "amount"],
  collectedAmount: ["services.fields.collectedAmount", "amount"],
  paidBy: ["services.fields.paidBy", { options: "services.expensePayers" }],
  commissionRate: ["auditLog.fields.commission", percent],
  payType: ["settlements.payType", { options: "settlements.payTypes" }],
  payPercentage: ["settlements.payPercentage", percent],
  payPerService: ["settlements.payPerService", "amount"],
  amount: ["invoices.amount", "amount"],
  date: ["fields.date", "date"],
  method: ["invoices.paymentMethod", { options: "invoices.paymentMethods" }],
  total: ["auditLog.fields.total", "amount"],
  state: ["fields.status", { options: "auditLog.states" }],
  paidDate: ["auditLog.fields.paidDate", "date"],
  annulmentReason: ["fields.reason"],
  voidReason: ["fields.reason"],
};
