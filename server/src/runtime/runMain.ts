import {SECOND} from '@hayamimi/core';

const SHUTDOWN_LIMIT_MS = 25 * SECOND;

/** A fault that whoever ran the command can fix. It is printed without a stack. */
export class UsageError extends Error {}

type Stop = () => Promise<void>;

/** Runs a command. One that keeps running resolves to the function that drains and stops it. */
export async function runMain(main: () => Promise<Stop | void>): Promise<void> {
  const fail = (error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  };
  const stop = await main().catch(fail);
  if (!stop) {
    return;
  }
  // Not `once`: Ctrl-C arrives twice, from the terminal and again from npm.
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => fail(new UsageError('Shutdown timed out.')), SHUTDOWN_LIMIT_MS).unref();
  await stop().catch(fail);
  process.exit(0);
}
