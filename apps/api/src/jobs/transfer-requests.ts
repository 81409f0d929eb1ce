import { answerEmailJob } from "../use-cases/transfer-requests/notify-partners";
import { sendAnswerEmail } from "../use-cases/transfer-requests/send-answer-email";
import { bindJob, type JobBinding } from "./core/bind-job";

export const transferRequestJobs: JobBinding[] = [bindJob(answerEmailJob, sendAnswerEmail)];
