export const privacyNotice = {
  introduction:
    "The transport company that you work with is the controller of this data. Traslia does not use it for advertising or tracking. Where the law requires it, it reports services to the VTC register and invoices to the tax agency.",
  aspects: { data: "What is collected", purpose: "Why", period: "For how long" },
  topics: {
    location: {
      title: "Location",
      data: "A driver's precise position, only during a service in progress, also with the screen off.",
      purpose: "So that the office can coordinate the fleet and review the route of a service.",
      period: "90 days, unless your company sets another period.",
    },
    contact: {
      title: "Contact details",
      data: "Name, email and phone of users, drivers and clients, and the billing address.",
      purpose: "To give you access, assign services and send alerts, quotes and invoices.",
      period: "Until the company erases them, by itself or at your request.",
    },
    passengers: {
      title: "Passengers",
      data: "Name, phone, flight, pickup, destination and booking notes.",
      purpose: "To provide the service and carry the mandatory route sheet.",
      period: "Until the company erases them. The route sheet is kept for one year by law.",
    },
    identifiers: {
      title: "Identifiers",
      data: "Those of your account, of each session and of your work account if you use it, and the app's error reports.",
      purpose: "To keep you signed in, record who made each change and fix faults.",
      period:
        "Sessions, 60 days from their last use. Error reports, one year. The rest, as long as your account exists.",
    },
    documents: {
      title: "Documents, photos and amounts",
      data: "Tax id, driving licences, absences, expenses, incidents and their photos, settlements and invoices.",
      purpose: "To check that each service is compliant, and to pay and invoice it.",
      period:
        "Licences and absences are erased with your account. Invoices, settlements and receipts are kept under commercial and tax law.",
    },
  },
  describePassengerPeriod: (monthCount: number): string =>
    `${monthCount} months from the service. After that, only the route without a name remains, and whatever an invoice shows.`,
  rightsTitle: "Your rights",
  rights:
    "You can ask the company for a copy of your data, have it corrected or erased, or object to its use. You can also complain to the Spanish Data Protection Agency (AEPD).",
  device: "Signing out deletes the data stored on this device, except what is still waiting to be sent.",
};
