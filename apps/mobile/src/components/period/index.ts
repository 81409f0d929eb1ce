export { DateStepper } from "./date-stepper";
export { formatPeriod } from "./format-period";
export { MonthStepper } from "./month-stepper";
export { PeriodControl } from "./period-control";
