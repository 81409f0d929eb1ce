export const driverDay = {
  emptyTitle: "You have no services today",
  emptyMessage: "When the office assigns you one, it will appear here.",
  countdown: "in {{minutes}} min",
  collect: "Collect {{amount}}",
  actions: {
    confirm: "Confirm",
    start: "Start service",
    close: "Close service",
    decline: "Decline service",
  },
  startKmHint: "What the odometer shows as you set off.",
  endKmHint: "You set off at {{km}} km.",
  declineHint: "The office will see it and assign the service to someone else.",
  continueAnyway: "That is right, continue",
  warnings: {
    EARLY_START: "The pickup is more than 3 hours away.",
    BELOW_LAST_READING: "That is below this vehicle's last reading.",
    OTHER_SERVICE_STARTED: "You have another service in progress.",
    LONG_TRIP: "The trip comes to more than 1,000 km.",
  },
};
