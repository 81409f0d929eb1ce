import { applyImportOperation } from "../imports/apply-import";
import { invoiceRunOperation } from "../invoices/invoice-run";
import { vtcRunOperation } from "../vtc/vtc-run";
import { planOperation } from "../plans/create-plan";
import type { OperationDefinition } from "./define-operation";

export const ALL_OPERATIONS: OperationDefinition[] = [
  applyImportOperation,
  invoiceRunOperation,
  vtcRunOperation,
  planOperation,
];
