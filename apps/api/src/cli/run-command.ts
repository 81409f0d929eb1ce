import { getDatabaseError, translateDatabaseError } from "../db/database-errors";

export function describeFailure(error: unknown): string {
  // Node reports a refused connection to a host with several addresses as an AggregateError without a message.
  if (error instanceof AggregateError) return error.errors.map(describeFailure).join("; ");
  const cause = translateDatabaseError(error) ?? getDatabaseError(error) ?? error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** Ends the process with one line on standard error if `command` fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`Error: ${describeFailure(error)}`);
    process.exit(1);
  }
}
