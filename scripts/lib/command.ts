import { messageOf } from '@/utils/errors';

/** Runs a command: its result goes to standard output as JSON, its failure to standard error. */
export function runCommand(name: string, main: (args: string[]) => Promise<unknown>): void {
  main(process.argv.slice(2)).then(
    (result) => {
      if (result !== undefined) process.stdout.write(`${JSON.stringify(result)}\n`);
    },
    (error) => {
      // The outer message is the command's own wording; `messageOf` would skip to its cause.
      const message = error instanceof Error ? error.message : messageOf(error);
      process.stderr.write(`${name}: ${message.replace(/\s*\n\s*/g, ' ')}\n`);
      process.exit(1);
    },
  );
}
