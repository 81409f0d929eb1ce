import type { SubmissionFailure } from "@traslia/shared/domain/verifactu/flow-control";
import type { RecordStatus } from "@traslia/shared/domain/verifactu/record-status";
import type { CertificateCredentials } from "../../security/pkcs12";

export type AeatSubmission = {
  issuer: { name: string; taxId: string };
  /** Declares that an outage delayed the records. */
  isDelayed: boolean;
  recordXmls: readonly string[];
  credentials: CertificateCredentials;
};

export type RecordAnswer = { status: RecordStatus; errorCode: string | null; errorMessage: string | null };

export type AeatResponseLine = RecordAnswer & {
  recordId: string;
  /** The state of the record that the tax agency already holds for the same invoice. */
  duplicate: RecordAnswer | null;
};

export type AeatFailure = { failure: SubmissionFailure; message: string };

export type AeatResponse = { receiptCode: string | null; waitSeconds: number | null; lines: AeatResponseLine[] };

export type AeatGateway = { submitRecords: (submission: AeatSubmission) => Promise<AeatResponse | AeatFailure> };
