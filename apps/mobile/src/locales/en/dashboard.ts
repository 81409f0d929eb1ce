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
  showAll: "Show all {{total}}",
  setupTitle: "First steps",
  setupSteps: {
    vehicle: "Add a vehicle",
    driver: "Add a driver",
    invitation: "Invite your team",
    service: "Create the first service",
  },
  done: "Done",
};
