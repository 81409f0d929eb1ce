import { z } from "zod";
import { createTextField, idField, instantField, odometerField, reasonField } from "./core/fields";
import { requestIdShape } from "./core/resource";
import { newExpenseShape } from "./expenses";
import { closingShape } from "./service-results";

const actionShape = {
  ...requestIdShape,
  occurredAt: instantField,
  /** The vehicle that the driver saw, which the office may have replaced since. */
  vehicleId: idField.nullish(),
};

/** `routeSheetHash` is that of the sheet that the driver saw. */
const sheetActionShape = { ...actionShape, routeSheetHash: createTextField(64).nullish() };

export const driverActionSchema = z.discriminatedUnion("type", [
  z.object({ ...sheetActionShape, type: z.literal("confirm") }),
  z.object({ ...actionShape, type: z.literal("decline"), reason: reasonField }),
  z.object({ ...sheetActionShape, type: z.literal("start"), startKm: odometerField }),
  z.object({ ...actionShape, type: z.literal("arrive") }),
  z.object({ ...actionShape, type: z.literal("board") }),
  z.object({ ...actionShape, type: z.literal("close"), ...closingShape }),
  z.object({ ...actionShape, type: z.literal("add_expense"), ...newExpenseShape }),
  z.object({
    ...actionShape,
    type: z.literal("add_incident"),
    text: createTextField(4000),
    photoFileId: idField.nullish(),
  }),
]);

export type DriverAction = z.output<typeof driverActionSchema>;
