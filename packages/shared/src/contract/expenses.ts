import { z } from "zod";
import { allowBlank, amountField, createTextField, idField } from "./core/fields";
import { defineResource, expectedVersionShape, recordShape, requestIdShape } from "./core/resource";

export const EXPENSE_CATEGORIES = ["fuel", "toll", "parking", "other"] as const;
export const EXPENSE_PAYERS = ["driver", "company"] as const;

export const expenseSchema = z.object({
  ...recordShape,
  serviceId: z.string(),
  driverId: z.string(),
  category: z.enum(EXPENSE_CATEGORIES),
  amount: z.number(),
  paidBy: z.enum(EXPENSE_PAYERS),
  description: z.string().nullable(),
  receiptFileId: z.string().nullable(),
  receiptUrl: z.string().nullable(),
  /** By the clock of the driver's device. An expense counts in the period in which its service starts. */
  at: z.string(),
  receivedAt: z.string(),
});

const expenseFieldsSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES),
  amount: amountField,
  paidBy: z.enum(EXPENSE_PAYERS),
  description: allowBlank(createTextField(200)).optional(),
  receiptFileId: idField.nullish(),
});

export const newExpenseShape = {
  ...expenseFieldsSchema.shape,
  amount: amountField.min(0.01),
  paidBy: z.enum(EXPENSE_PAYERS).default("driver"),
};

const { create, update, remove } = defineResource({
  entity: "expenses",
  path: "/expenses",
  permission: "services:manage",
  record: expenseSchema,
  create: z.object({ ...requestIdShape, ...newExpenseShape, serviceId: idField }),
  update: expenseFieldsSchema.partial().extend(expectedVersionShape),
});

export type Expense = z.output<typeof expenseSchema>;
export type NewExpense = z.output<typeof create.body>;
export type ExpenseChanges = z.output<typeof update.body>;

// Expenses are read as part of their service.
const entities = ["expenses", "services"] as const;

/** The office's corrections. A driver adds an expense with the action `add_expense`. */
export const expenseEndpoints = {
  create: { ...create, entities },
  update: { ...update, entities },
  remove: { ...remove, entities },
};
