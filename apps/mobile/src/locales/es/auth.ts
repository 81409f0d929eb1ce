export const auth = {
  tagline: "Servicios, flota y facturación para transfers, VTC y taxi.",
  companyTitle: "Entra en tu empresa",
  companyCode: "Código de empresa",
  companyCodeHint: "Te lo da tu oficina. Solo lo pedimos la primera vez.",
  signInTitle: "Iniciar sesión",
  signIn: "Entrar",
  password: "Contraseña",
  passwordHint: "Al menos {{limit}} caracteres.",
  changeCompany: "Cambiar de empresa",
  invitationTitle: "Crea tu acceso",
  invitationMessage:
    "Hola, {{name}}. {{companyName}} te invita a Traslia. Elige una contraseña para entrar con {{email}}.",
  acceptInvitation: "Guardar y entrar",
  goToStart: "Ir al inicio",
};
