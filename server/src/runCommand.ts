import {ConfigError} from './config.ts';

/** Runs the body of an entry point, and reports its failure on standard error with exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // Only the name and message: the whole error of a failed connection can hold the database password.
    console.error(error instanceof ConfigError ? error.message : String(error));
    process.exitCode = 1;
  }
}
