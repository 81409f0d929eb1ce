import type { TextStyle } from "react-native";

export const colors = {
  primary: "#86193C",
  onPrimary: "#FFFFFF",
  tint: "#FBF1F4",
  border: "#EBD9DF",
  borderStrong: "#DDB9C5",
  gold: "#C9A227",
  page: "#FAFAFD",
  card: "#FFFFFF",
  text: "#1E293B",
  muted: "#526075",
  scrim: "rgba(30, 41, 59, 0.32)",
} as const;

export const tones = {
  warning: { text: "#7A5A00", fill: "#FFF7DD", border: "#EBD48A" },
  pending: { text: "#6B21A8", fill: "#F8F2FF", border: "#E2CEF8" },
  proposed: { text: colors.primary, fill: colors.card, border: colors.borderStrong },
  confirmed: { text: "#0F6B64", fill: "#E9FAF8", border: "#A5E5DE" },
  active: { text: "#1D4ED8", fill: "#EDF4FF", border: "#BBD3FB" },
  success: { text: "#166534", fill: "#EBFAF0", border: "#A9E5BD" },
  neutral: { text: "#475569", fill: "#F1F4F9", border: "#CFD7E3" },
  error: { text: "#B42318", fill: "#FEF1F0", border: "#F5BDB8" },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { sm: 10, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  largeControl: 56,
  screenHeader: 76,
  compactRow: 40,
  dialogWidth: 480,
  columnWidth: 720,
  pageWidth: 1600,
  sidebarWidth: 240,
  panelWidth: 600,
} as const;

export const shadows = {
  card: "0 2px 8px rgba(30, 41, 59, 0.06)",
  focus: `0 0 0 1px ${colors.primary}`,
  overlay: "0 8px 32px rgba(30, 41, 59, 0.2)",
} as const;

export const fonts = {
  regular: "IBMPlexSans_400Regular",
  semibold: "IBMPlexSans_600SemiBold",
  bold: "IBMPlexSans_700Bold",
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.muted },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, color: colors.muted },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  // Safari on iOS zooms the page when an input's text is smaller than 16 px.
  input: { fontFamily: fonts.regular, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;
