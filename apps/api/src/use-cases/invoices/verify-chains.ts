import type { InvoiceVerification } from "@traslia/shared/contract/invoice-endpoints";
import type { TenantContext } from "../../db/tenant-context";
import {
  findInvoiceChain,
  type InvoiceLink,
  listFirstMissingNumbers,
  listInvoiceLinks,
  listRecordLinks,
  preferIndexOrder,
  type RecordLink,
} from "../../repositories/invoice-chains";
import { computeInvoiceHash, computeRecordHash } from "../../security/invoice-hashes";

type ChainHead = { invoiceId: string; sequenceNumber: number; fullNumber: string; hash: string };
type ChainLink = ChainHead & { prevHash: string; prevFullNumber: string | null; isIntact: boolean };
type ChainDefect = { kind: "altered" | "missing"; invoiceId: string; fullNumber: string };

function describeInvoiceLink(invoice: InvoiceLink): ChainLink {
  const { id: invoiceId, sequenceNumber, fullNumber, hash, prevHash, prevFullNumber } = invoice;
  const isIntact = invoice.isContentIntact && hash === computeInvoiceHash(invoice);
  return { invoiceId, sequenceNumber, fullNumber, hash, prevHash, prevFullNumber, isIntact };
}

function describeRecordLink(record: RecordLink): ChainLink {
  const { invoiceId, sequenceNumber, fullNumber, recordHash: hash, prevRecordHash: prevHash } = record;
  const isIntact = hash === computeRecordHash(record);
  return { invoiceId, sequenceNumber, fullNumber, hash, prevHash, prevFullNumber: null, isIntact };
}

function findDefect(
  link: ChainLink,
  previous: ChainLink | undefined,
  head: ChainHead | undefined,
): ChainDefect | undefined {
  if (link.sequenceNumber > (previous?.sequenceNumber ?? 0) + 1)
    return { kind: "missing", invoiceId: link.invoiceId, fullNumber: link.prevFullNumber ?? link.fullNumber };
  const differsFromHead = link.sequenceNumber === head?.sequenceNumber && link.hash !== head.hash;
  if (!link.isIntact || differsFromHead) return { ...link, kind: "altered" };
  // An intact link that disagrees with its predecessor shows that the predecessor was rewritten with a new hash.
  return link.prevHash === (previous?.hash ?? "") ? undefined : { ...(previous ?? link), kind: "altered" };
}

/** Reads the chain in batches, so that memory does not grow with its length. */
async function verifyChain(
  listLinks: (afterSequenceNumber: number) => Promise<ChainLink[]>,
  head: ChainHead | undefined,
): Promise<{ linkCount: number; defect?: ChainDefect }> {
  let linkCount = 0;
  let previous: ChainLink | undefined;
  let defect: ChainDefect | undefined;
  for (let links = await listLinks(0); links.length > 0; links = await listLinks(previous!.sequenceNumber)) {
    for (const link of links) {
      defect ??= findDefect(link, previous, head);
      previous = link;
    }
    linkCount += links.length;
  }
  if (head && linkCount < head.sequenceNumber) defect ??= { ...head, kind: "missing" };
  return { linkCount, defect };
}

export async function verifyChains(context: TenantContext): Promise<InvoiceVerification> {
  const { lastInvoice, lastRecord } = (await findInvoiceChain(context)) ?? {};
  await preferIndexOrder(context);
  const invoices = await verifyChain(
    async (sequenceNumber) => (await listInvoiceLinks(context, sequenceNumber)).map(describeInvoiceLink),
    lastInvoice ? { ...lastInvoice, invoiceId: lastInvoice.id } : undefined,
  );
  const records = await verifyChain(
    async (sequenceNumber) => (await listRecordLinks(context, sequenceNumber)).map(describeRecordLink),
    lastRecord ? { ...lastRecord, hash: lastRecord.recordHash } : undefined,
  );
  const defect = invoices.defect ?? records.defect;
  const missingFullNumbers = invoices.defect?.kind === "missing" ? await listFirstMissingNumbers(context) : [];
  return {
    isValid: !defect,
    invoiceCount: invoices.linkCount,
    recordCount: records.linkCount,
    firstInvalidId: defect?.invoiceId ?? null,
    problem: defect
      ? {
          kind: `${invoices.defect ? "invoice" : "record"}_${defect.kind}`,
          fullNumber: missingFullNumbers[0] ?? defect.fullNumber,
        }
      : null,
    missingFullNumbers,
  };
}
