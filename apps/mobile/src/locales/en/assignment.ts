export const assignment = {
  tapToAssign: "Tap to assign",
  showAll: "Show all",
  free: "Free",
  distance: "{{km}} km away",
  noVehicle: "No usual vehicle",
  assignedTo: "Assigned to {{assignee}}",
  unassigned: "Assignment removed",
  undone: "Change undone",
  issueLabels: {
    RESOURCE_ARCHIVED: "Archived",
    DRIVER_CONFLICT: "Overlaps",
    VEHICLE_CONFLICT: "Vehicle busy",
    SEATS_EXCEEDED: "Too few seats",
    DUTY_EXCEEDED: "Long duty",
  },
  issueMessages: {
    RESOURCE_ARCHIVED: "The driver or vehicle is archived.",
    DRIVER_CONFLICT: "The driver overlaps with their service at {{time}}.",
    VEHICLE_CONFLICT: "The vehicle overlaps with its service at {{time}}.",
    SEATS_EXCEEDED: "There are more passengers than seats.",
    DUTY_EXCEEDED: "The driver exceeds the longest duty without a rest.",
  },
};
