export { MunicipalityField } from "./municipality-field";
export { useMunicipality } from "./use-municipalities";
