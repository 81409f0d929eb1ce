export const period = {
  choose: "Choose period",
  from: "From",
  to: "To",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  thisWeek: "This week",
  lastWeek: "Last week",
  thisQuarter: "This quarter",
  lastQuarter: "Last quarter",
  thisYear: "This year",
  lastYear: "Last year",
};
