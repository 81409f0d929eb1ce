import { z } from "zod";
import { phoneField } from "./core/contact-fields";
import { allowBlank, emailField, nameField, notesField } from "./core/fields";
import { recordShape } from "./core/resource";

/** Response fields that agencies and clients share. */
export const customerShape = {
  ...recordShape,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  notes: z.string().nullable(),
  active: z.boolean(),
};

/** Request fields that agencies and clients share. */
export const customerFieldsShape = {
  name: nameField,
  email: allowBlank(emailField).optional(),
  phone: allowBlank(phoneField).optional(),
  notes: notesField.optional(),
  active: z.boolean().optional(),
};
