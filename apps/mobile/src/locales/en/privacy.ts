export const privacy = {
  title: "Privacy",
  dayCount_one: "{{count}} day.",
  dayCount_other: "{{count}} days.",
  personalData: "Personal data",
  exportData: "Export their data",
  eraseData: "Erase their data",
  eraseTitle: "Erase the data of {{name}}?",
  confirmErasure: "Erase permanently",
  erased: "Data erased",
  deactivateFirst: "To erase their data, deactivate the user first.",
  eraseUserMessage:
    "Their name, contact details, documents, absences and positions are erased. Their expenses and settlements are kept, and route sheets for one year. This cannot be undone.",
  retention: {
    title: "Data retention",
    description: "How long positions and passengers are kept",
    days: "days",
    months: "months",
    locations: "Keep positions for",
    locationsHint: "After this period, positions and tracks are deleted permanently.",
    passengers: "Keep passenger data for",
    passengersHint:
      "This long after a service, names, phones, flights and notes are erased permanently. At least 13 months, because of the route sheet. Empty: never erased automatically.",
  },
  passenger: {
    title: "A passenger's data",
    description: "Export or erase it at their request",
    name: "Full name",
    nameHint: "As it appears in their bookings. Case and accents do not matter.",
    phoneHint: "Optional. Excludes anyone with the same name and another phone.",
    notFound: "No booking has this name. Check in the agenda how it is written.",
    counts: "Services: {{serviceCount}} · Other records: {{otherRecordCount}}",
    retainedUntil: "After erasure, the route sheet keeps the name until {{date}}, by law, and then loses it.",
    latestServices: "Latest services",
    open: "Not finished",
    eraseMessage:
      "Their name, phone, flights and notes are erased from all their bookings and the history, as is their record as a private client. Issued invoices do not change; issue pending ones first. This cannot be undone.",
  },
  company: {
    title: "Export all data",
    description: "A complete copy of the company",
    contents:
      "A ZIP file with all of the company's records as JSON, its invoices as PDF, and its documents and photos. It holds no passwords or keys.",
    warning: "It contains personal data. Store it somewhere safe.",
    download: "Download the copy",
  },
};
