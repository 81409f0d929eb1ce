export { MunicipalityField } from "./municipality-field";
export { useMunicipality, useMunicipalityLabel } from "./use-municipalities";
