export const auth = {
  tagline: "Dispatch, fleet and billing for transfers, private hire and taxis.",
  companyTitle: "Find your company",
  companyCode: "Company code",
  companyCodeHint: "Your office gives it to you. We only ask the first time.",
  signInTitle: "Sign in",
  signIn: "Sign in",
  password: "Password",
  passwordHint: "At least {{limit}} characters.",
  changeCompany: "Change company",
  invitationTitle: "Set up your account",
  invitationMessage:
    "Hello, {{name}}. {{companyName}} invites you to Traslia. Choose a password to sign in as {{email}}.",
  acceptInvitation: "Save and sign in",
  goToStart: "Go to the start",
};
