import { IANAZone } from "luxon";
import { z } from "zod";
import { newCompanyCodeField, newPasswordField } from "./auth";
import { phoneField, spanishTaxIdField } from "./core/contact-fields";
import { defineEndpoint } from "./core/endpoint";
import { describeIssue } from "./core/field-errors";
import {
  addressField,
  allowBlank,
  createTextField,
  emailField,
  idField,
  latitudeField,
  longitudeField,
  nameField,
  percentageField,
} from "./core/fields";
import { expectedVersionShape } from "./core/resource";
import { invoicingSettingsShape } from "./invoicing-settings";
import { municipalityCodeField } from "./municipalities";
import { reminderSettingsShape } from "./reminder-settings";
import { vtcSettingsSchema } from "./vtc-data";

const timeZoneField = createTextField(60).refine(
  (timeZone) => /^[A-Za-z]/.test(timeZone) && IANAZone.isValidZone(timeZone),
  describeIssue("INVALID", "Must be an IANA time zone name"),
);

const dispatchSettingsSchema = z.object({
  conflictWindowMinutes: z.int().min(0).max(720),
  turnaroundMinutes: z.int().min(0).max(240),
  maxDutyMinutes: z.int().min(60).max(1440),
  minRestMinutes: z.int().min(60).max(1440),
});

/** Without both coordinates, `address` must name a municipality or an airport. */
const depotInputSchema = z.object({
  address: addressField.nullish(),
  lat: latitudeField.optional(),
  lng: longitudeField.optional(),
});

const companySchema = z.object({
  id: z.string(),
  version: z.number(),
  code: z.string(),
  name: z.string(),
  taxId: z.string(),
  address: z.string().nullable(),
  /** Null means the municipality of `address`. */
  municipalityCode: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  logoFileId: z.string().nullable(),
  timeZone: z.string(),
  defaultVat: z.number(),
  allowOfficeClose: z.boolean(),
  locationRetentionDays: z.number(),
  depot: z.object({ address: z.string().nullable(), lat: z.number(), lng: z.number() }).nullable(),
  passengerRetentionMonths: z.number().nullable(),
  ...dispatchSettingsSchema.shape,
  ...invoicingSettingsShape,
  invoiceFooter: z.string().nullable(),
  ...reminderSettingsShape,
  ...vtcSettingsSchema.shape,
});

const companyFieldsSchema = z.object({
  name: nameField,
  taxId: spanishTaxIdField,
  address: allowBlank(addressField),
  municipalityCode: municipalityCodeField.nullable(),
  phone: allowBlank(phoneField),
  email: allowBlank(emailField),
  logoFileId: idField.nullable(),
  timeZone: timeZoneField,
  defaultVat: percentageField,
  allowOfficeClose: z.boolean(),
  locationRetentionDays: z.int().min(1).max(730),
  depot: depotInputSchema.nullable(),
  passengerRetentionMonths: z.int().min(13).max(120).nullable(),
  ...dispatchSettingsSchema.shape,
  ...invoicingSettingsShape,
  ...reminderSettingsShape,
  ...vtcSettingsSchema.shape,
});

export const newCompanySchema = z.object({
  code: newCompanyCodeField,
  name: nameField,
  taxId: spanishTaxIdField,
  timeZone: timeZoneField.optional(),
  adminName: nameField.optional(),
  adminEmail: emailField,
  adminPassword: newPasswordField,
});

export type Company = z.output<typeof companySchema>;
export type NewCompany = z.output<typeof newCompanySchema>;
export type DepotInput = z.output<typeof depotInputSchema>;
export type DispatchSettings = z.output<typeof dispatchSettingsSchema>;

export const companyEndpoints = {
  get: defineEndpoint({
    summary: "Read the company's data and settings",
    method: "GET",
    path: "/company",
    permission: "company:read",
    entities: ["company"],
    response: companySchema,
  }),
  update: defineEndpoint({
    summary: "Update the company's data and settings",
    method: "PATCH",
    path: "/company",
    permission: "company:manage",
    entities: ["company"],
    body: companyFieldsSchema.partial().extend(expectedVersionShape),
    response: companySchema,
  }),
};
