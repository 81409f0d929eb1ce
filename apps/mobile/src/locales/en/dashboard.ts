export const dashboard = {
  title: "Dashboard",
  counts: {
    draft: "Unassigned",
    assigned: "Unconfirmed",
    started: "In progress",
    closed: "Done",
  },
  nextAt: "Next at {{time}}",
  noOpenServices: "Nothing pending today",
  noNextServices: "No more services today",
  tomorrowAgenda: "Tomorrow's agenda",
  showAll: "Show all {{total}}",
  setupTitle: "First steps",
  setupSteps: {
    company: "Enter the company's address",
    vehicle: "Add a vehicle",
    driver: "Add a driver",
    invitation: "Invite your team",
    invoicing: "Set up invoicing",
    service: "Create the first service",
  },
  done: "Done",
};
