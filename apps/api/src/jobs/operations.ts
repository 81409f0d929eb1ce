import { operationJob } from "../use-cases/operations/control-operation";
import { runOperation } from "../use-cases/operations/run-operation";
import { bindJob, type JobBinding } from "./core/bind-job";

export const operationJobs: JobBinding[] = [
  bindJob(operationJob, (session, { operationId }) => runOperation(session, operationId)),
];
