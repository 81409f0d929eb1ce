import { MAX_BATCH_SIZE } from "@traslia/shared/domain/verifactu/flow-control";
import { eq, sql } from "drizzle-orm";
import { type VerifactuRecordRow, verifactuRecords } from "../db/schema/verifactu";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { isAnyId, whereInCompany } from "./core/tenant-filter";

type StoredAnswer = Pick<VerifactuRecordRow, "id" | "status" | "errorCode" | "errorMessage" | "receiptCode"> & {
  needsCorrection: boolean;
};

export const isPendingRecord = isOneOf(verifactuRecords.status, ["pending"]);

export async function insertRecord({ tx }: TenantContext, record: typeof verifactuRecords.$inferInsert): Promise<void> {
  await tx.insert(verifactuRecords).values(record);
}

export function listInvoiceRecords(context: TenantContext, invoiceId: string): Promise<VerifactuRecordRow[]> {
  const where = whereInCompany(context, verifactuRecords, eq(verifactuRecords.invoiceId, invoiceId));
  return context.tx.select().from(verifactuRecords).where(where).orderBy(verifactuRecords.sequenceNumber);
}

export function countPendingRecords(context: TenantContext): Promise<number> {
  return context.tx.$count(verifactuRecords, whereInCompany(context, verifactuRecords, isPendingRecord));
}

/** The oldest pending records, in order of generation. */
export function listNextBatch(context: TenantContext): Promise<VerifactuRecordRow[]> {
  const where = whereInCompany(context, verifactuRecords, isPendingRecord);
  return context.tx
    .select()
    .from(verifactuRecords)
    .where(where)
    .orderBy(verifactuRecords.sequenceNumber)
    .limit(MAX_BATCH_SIZE);
}

export async function addUnansweredAttempts(
  context: TenantContext,
  ids: readonly string[],
  increment: 1 | -1,
): Promise<void> {
  await context.tx
    .update(verifactuRecords)
    .set({ unansweredAttemptCount: sql`${verifactuRecords.unansweredAttemptCount} + ${increment}` })
    .where(whereInCompany(context, verifactuRecords, isAnyId(verifactuRecords.id, ids)));
}

/** Stores each answer on its record and, if that is the invoice's latest record, on the invoice. */
export async function saveAnswers({ tx, companyId }: TenantContext, answers: readonly StoredAnswer[]): Promise<void> {
  await tx.execute(sql`
    with answered as (
      update verifactu_records record
      set status = answer.status, error_code = "errorCode", error_message = "errorMessage", receipt_code = "receiptCode"
      from json_to_recordset(${JSON.stringify(answers)}) as answer (
        id uuid, status text, "errorCode" text, "errorMessage" text, "receiptCode" text, "needsCorrection" boolean)
      where record.company_id = ${companyId} and record.id = answer.id and record.status = 'pending'
      returning record.invoice_id, record.sequence_number, answer.status, "needsCorrection"
    )
    update invoices set record_status = answered.status, needs_record_correction = "needsCorrection"
    from answered
    where invoices.company_id = ${companyId} and invoices.id = answered.invoice_id and not exists (
      select from verifactu_records later
      where later.company_id = ${companyId} and later.invoice_id = answered.invoice_id
        and later.sequence_number > answered.sequence_number)`);
}
