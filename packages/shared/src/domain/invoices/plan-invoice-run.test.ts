import { expect, it } from "vitest";
import { planInvoiceRun } from "./plan-invoice-run";

const payer = { id: "levante", name: "Levante", taxId: "A12345674", address: "Valencia" };
const service = {
  id: "1",
  state: "closed",
  price: 40.91,
  vatRate: 10,
  paymentMethod: "account",
  month: "2027-08",
  payer,
};

it.each([
  [{ invoiceId: "invoice" }, "already_invoiced"],
  [{ paymentMethod: "cash" }, "not_on_account"],
  [{ state: "started" }, "not_closed"],
  [{ price: null }, "no_price"],
  [{ payer: null }, "no_payer"],
  [{ payer: { ...payer, address: null } }, "client_data_incomplete"],
])("leaves out a service with %j as %s", (changes, reason) => {
  expect(planInvoiceRun([{ ...service, ...changes }])).toMatchObject({ invoices: [], exclusions: [{ reason }] });
});

it("plans one invoice per payer, agency and month, with cancellation fees in place of prices", () => {
  const variants = [
    {},
    { state: "cancelled", cancellationFee: 10, paymentMethod: "cash" },
    { state: "cancelled", cancellationFee: null },
    { agencyId: "agency" },
    { month: "2027-07" },
    { payer: { ...payer, id: "miramar", name: "Miramar" } },
  ];
  const { invoices, exclusions } = planInvoiceRun(variants.map((changes) => ({ ...service, ...changes })));
  expect(invoices.map(({ month, clientName, total }) => [month, clientName, total])).toEqual([
    ["2027-07", "Levante", 45],
    ["2027-08", "Levante", 56],
    ["2027-08", "Levante", 45],
    ["2027-08", "Miramar", 45],
  ]);
  expect(exclusions).toEqual([]);
});

it("splits a group that exceeds the line limit", () => {
  expect(planInvoiceRun(Array(5001).fill(service)).invoices.map(({ total }) => total)).toEqual([225_000, 45]);
});
