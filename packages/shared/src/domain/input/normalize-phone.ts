import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** The digits and any leading `+`, or null if `text` is no plausible number. */
export function compactPhone(text: string): string | null {
  const compactText = text.replace(/[\s()./\u200e\u202a-\u202e-]/g, "");
  return /^\+?\d{6,17}$/.test(compactText) ? compactText : null;
}

/**
 * E.164 for an international or valid Spanish number. Any other plausible number, such as a foreign one without
 * its country prefix, keeps its digits, because a guessed prefix would dial someone else. Null if it is no number.
 */
export function normalizePhone(text: string): string | null {
  const compactText = compactPhone(text);
  if (!compactText) return null;

  const phoneNumber = parsePhoneNumberFromString(compactText, "ES");
  const hasCountryPrefix = /^(\+|00)/.test(compactText);
  return phoneNumber && (hasCountryPrefix || phoneNumber.isValid()) ? phoneNumber.number : compactText;
}

export function formatPhone(phone: string | null): string {
  return phone ? (parsePhoneNumberFromString(phone)?.formatInternational() ?? phone) : "";
}
