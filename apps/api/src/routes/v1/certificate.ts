import { certificateEndpoints } from "@traslia/shared/contract/certificate";
import { findCertificate } from "../../repositories/certificates";
import { removeCertificate, uploadCertificate } from "../../use-cases/certificates/install-certificate";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const certificateRoutes: Route[] = [
  bindEndpoint(certificateEndpoints.get, findCertificate),
  bindEndpoint(certificateEndpoints.upload, (context, { body }) =>
    uploadCertificate(context, body.file.bytes, body.password),
  ),
  bindEndpoint(certificateEndpoints.remove, removeCertificate),
];
