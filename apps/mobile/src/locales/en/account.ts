export const account = {
  more: "More",
  title: "My account",
  language: "Language",
  signOut: "Sign out",
  changePassword: "Change password",
  currentPassword: "Current password",
  currentPasswordHint: "If you have none or forgot it, sign out and press “Forgot your password?”.",
  newPassword: "New password",
  otherSessionsHint: "You will be signed out on your other devices.",
};
