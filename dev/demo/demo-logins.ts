export const DEMO_COMPANY_CODE = "COSTADEMO";
export const DEMO_PASSWORD = "traslia-demo";

export const DEMO_EMAILS = {
  admin: "admin@costa.example",
  dispatcher: "trafico@costa.example",
  driver: "nuria@costa.example",
  partner: "conserjeria@miramar.example",
};

export const SECOND_PARTNER_EMAIL = "reservas@levante.example";
