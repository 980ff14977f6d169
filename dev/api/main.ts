import { runCommand } from '../../server/src/command';
import { runDevApi } from './run';

await runCommand(async () => {
  await runDevApi();
});
