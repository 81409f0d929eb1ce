export const verifactu = {
  kinds: {
    registration: "Registration record",
    correction: "Correction record",
    annulment: "Annulment record",
  },
  statuses: {
    pending: "Not sent yet",
    accepted: "Accepted",
    accepted_with_errors: "Accepted with errors",
    rejected: "Rejected",
  },
  answer: "The tax agency answered: {{errorMessage}} (error {{errorCode}})",
  pending_one: "{{count}} record is waiting to be sent to the tax agency.",
  pending_other: "{{count}} records are waiting to be sent to the tax agency.",
  failures: {
    unreachable: "It is not responding; retries are automatic and you can keep invoicing.",
    refused: "It refused the submission: {{failureMessage}}",
    suspended: "It has suspended the company's access: contact it before retrying.",
    certificate: "The digital certificate is not valid: upload it again in Settings.",
    not_configured: "The server has no connection configured.",
  },
  submissionFailed: "Submission to the tax agency failed",
  correctionDue: "VERI*FACTU record to correct",
  correct: "Correct record",
  correctMessage:
    "A new record will be sent with the client's current name and tax ID. The invoice does not change: if its printed data is wrong, rectify it afterwards.",
  resubmit: "Send correction",
  unregistered: "The client is not in the tax census",
  unregisteredHint: "Tick it only if the tax ID and name are right.",
  annul: "Annul invoice",
  annulMessage:
    "Only for an invoice that should never have existed, such as a test. It cannot be undone. For refunds or price changes, rectify it.",
  annulledBecause: "Reason for the annulment: {{reason}}",
  declaration: "Producer's declaration",
  declarationDescription: "From the producer of this invoicing system, in Spanish",
  noDeclaration: "There is no declaration",
};
