/** Ends a command that cannot start. The operator gets the cause without a stack trace. */
export function exitWithError(error: Error): never {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
