import { z } from "zod";
import { describeIssue } from "./field-errors";
import { dateField } from "./fields";

/** Extend it with `safeExtend`, which keeps the check. */
export const periodSchema = z.object({ from: dateField, to: dateField }).refine(({ from, to }) => from <= to, {
  path: ["to"],
  ...describeIssue("END_BEFORE_START", "Must not be before from"),
});
