import { z } from "zod";
import { INVOICING_REGIMES, TAX_TYPES } from "../domain/invoices/invoice-types";
import { describeIssue } from "./core/field-errors";
import { createOptionalTextField, createTextField } from "./core/fields";

const seriesField = createTextField(20)
  .toUpperCase()
  .refine(
    (series) => /^[A-Z\d]+([/._-][A-Z\d]+)*$/.test(series),
    describeIssue("INVALID_SERIES", "Must be groups of ASCII letters and digits, separated by one of / . _ -"),
  );
const startNumberField = z.int().min(1).max(999_999_999);

/** Company fields, both in the response and in the update body. */
export const invoicingSettingsShape = {
  invoicingRegime: z.enum(INVOICING_REGIMES).nullable(),
  taxType: z.enum(TAX_TYPES),
  invoiceSeries: seriesField,
  invoiceStartNumber: startNumberField,
  simplifiedSeries: seriesField,
  simplifiedStartNumber: startNumberField,
  rectifyingSeries: seriesField,
  rectifyingStartNumber: startNumberField,
  paymentTermDays: z.int().min(0).max(365),
  /** Printed on every invoice: bank account, company register entry. */
  invoiceFooter: createOptionalTextField(1000),
};
