import { isOutage } from './db/connect';
import { SetupError } from './settings';

/** Runs an entry point, and words what an operator can mend. */
export async function runCommand(main: () => Promise<void>) {
  try {
    await main();
  } catch (error) {
    if (error instanceof SetupError) {
      console.error(error.message);
    } else if (error instanceof Error && isOutage(error)) {
      console.error(
        `The database at DATABASE_URL is out of reach. ${error.message}`,
      );
    } else {
      console.error(error);
    }
    process.exit(1);
  }
}
