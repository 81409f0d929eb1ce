export const errorLogs = {
  title: "Error log",
  description: "Find a failure by the reference that the user saw",
  entry: "Logged error",
  search: "Search by reference",
  emptyTitle: "No errors are logged",
  emptyMessage: "Failures on an offline device appear once it reconnects.",
  reference: "Reference",
  screen: "Screen",
  message: "Message",
  stack: "Technical detail",
};
