/** Logs a caught error to the device log. `operation` names what failed, with its parameters. */
export function reportError(operation: string, error: unknown): void {
  console.warn(`Failed to ${operation}`, error);
}
