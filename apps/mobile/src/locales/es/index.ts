import { account } from "./account";
import { agenda } from "./agenda";
import { assignment } from "./assignment";
import { auth } from "./auth";
import { common } from "./common";
import { customers } from "./customers";
import { dashboard } from "./dashboard";
import { driverDay } from "./driver-day";
import { errorLogs } from "./error-logs";
import { errors } from "./errors";
import { fields } from "./fields";
import { files } from "./files";
import { fleet } from "./fleet";
import { live } from "./live";
import { period } from "./period";
import { records } from "./records";
import { services } from "./services";
import { settings } from "./settings";
import { users } from "./users";
import { validation } from "./validation";

export const es = {
  account,
  agenda,
  assignment,
  auth,
  common,
  customers,
  dashboard,
  driverDay,
  errorLogs,
  errors,
  fields,
  files,
  fleet,
  period,
  live,
  records,
  services,
  settings,
  users,
  validation,
};
