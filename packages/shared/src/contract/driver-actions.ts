import { z } from "zod";
import { instantField, odometerField, reasonField } from "./core/fields";
import { requestIdShape } from "./core/resource";

const actionShape = { ...requestIdShape, occurredAt: instantField };

export const driverActionSchema = z.discriminatedUnion("type", [
  z.object({ ...actionShape, type: z.literal("confirm") }),
  z.object({ ...actionShape, type: z.literal("decline"), reason: reasonField }),
  z.object({ ...actionShape, type: z.literal("start"), startKm: odometerField }),
  z.object({ ...actionShape, type: z.literal("close"), endKm: odometerField }),
]);

export type DriverAction = z.output<typeof driverActionSchema>;
