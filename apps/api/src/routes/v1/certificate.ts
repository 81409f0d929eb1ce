import { certificateEndpoints } from "@traslia/shared/contract/certificate";
import { findCertificate } from "../../repositories/certificates";
import { uploadCertificate } from "../../use-cases/certificates/install-certificate";
import { removeCertificate } from "../../use-cases/certificates/remove-certificate";
import { bindEndpoint, bindMultiTransactionEndpoint, type Route } from "../bind-endpoint";

export const certificateRoutes: Route[] = [
  bindEndpoint(certificateEndpoints.get, findCertificate),
  bindMultiTransactionEndpoint(certificateEndpoints.upload, (session, { body }) =>
    uploadCertificate(session, body.file.bytes, body.password),
  ),
  bindEndpoint(certificateEndpoints.remove, removeCertificate),
];
