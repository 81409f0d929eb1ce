import { dateField } from "@traslia/shared/contract/core/fields";
import { useToday } from "./use-now";

/** The date in a URL parameter, or today if `value` is missing or invalid. */
export function useDateParam(value: string | undefined): string {
  return dateField.catch(useToday()).parse(value);
}
