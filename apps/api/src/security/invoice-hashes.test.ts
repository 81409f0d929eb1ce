import { expect, it } from "vitest";
import { computeRecordHash } from "./invoice-hashes";

it("reproduces the three examples of the tax agency's hash specification 0.1.2", () => {
  const registration = {
    issuerTaxId: "89890001K",
    issueDate: "01-01-2024",
    invoiceType: "F1",
    taxTotal: "12.35",
    total: "123.45",
  };
  const records = [
    { ...registration, fullNumber: "12345678/G33", generatedAt: "2024-01-01T19:20:30+01:00" },
    { ...registration, fullNumber: "12345679/G34", generatedAt: "2024-01-01T19:20:35+01:00" },
    { ...registration, fullNumber: "12345679/G34", generatedAt: "2024-01-01T19:20:40+01:00", invoiceType: null },
  ];
  let prevRecordHash = "";
  expect(records.map((record) => (prevRecordHash = computeRecordHash({ ...record, prevRecordHash })))).toEqual([
    "3C464DAF61ACB827C65FDA19F352A4E3BDC2C640E9E9FC4CC058073F38F12F60",
    "F7B94CFD8924EDFF273501B01EE5153E4CE8F259766F88CF6ACB8935802A2B97",
    "177547C0D57AC74748561D054A9CEC14B4C4EA23D1BEFD6F2E69E3A388F90C68",
  ]);
});
