export const sso = {
  title: "Inicio de sesión único",
  description: "Entrar con Google Workspace, Microsoft u otro proveedor (SSO)",
  enabled: "Activo",
  disabled: "Inactivo",
  registration: "1. Registra Traslia en tu proveedor",
  registrationHint: "Crea una aplicación web de OpenID Connect con esta dirección de redirección:",
  entraHint: "En Microsoft Entra, añade al token de ID las notificaciones opcionales «email» y «xms_edov».",
  provider: "2. Copia aquí sus datos",
  issuer: "Dirección del emisor",
  issuerHint:
    "Google: https://accounts.google.com\nMicrosoft: https://login.microsoftonline.com/<id de inquilino>/v2.0",
  clientId: "Id de cliente",
  clientSecret: "Secreto de cliente",
  clientSecretHint: "Déjalo vacío para conservar el actual.",
  accessHint:
    "Solo entran los usuarios activos que hayas invitado con el mismo correo. Las contraseñas siguen valiendo.",
  disable: "Desactivar",
  disableTitle: "¿Desactivar el inicio de sesión único?",
  disableMessage: "Se borra el secreto de cliente. Quien no tenga contraseña tendrá que restablecerla para entrar.",
};
