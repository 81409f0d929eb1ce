export { planDay as default } from "@traslia/shared/domain/planner/plan-day";
