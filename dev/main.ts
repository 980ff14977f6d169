import { runCommand } from '../server/src/command';
import { runDevApi } from './api/run';
import { buildWeb, serveWeb } from './web/serve';

await runCommand(async () => {
  const api = await runDevApi();
  await buildWeb('web', true);
  const web = await serveWeb(
    'web',
    api.url,
    Number(process.env.WEB_PORT || 5173),
  );
  console.log(`\nOpen Himma at ${web.url}\n`);
});
