/** A failure that the person at the terminal can mend. It is printed as one line, with no stack. */
export class Complaint extends Error {}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const badArguments = String((error as { code?: unknown }).code).startsWith('ERR_PARSE_ARGS');
    console.error(error instanceof Complaint || badArguments ? (error as Error).message : error);
    process.exit(1);
  });
}
