import { formatPhone } from '@himma/contract';
import closeWithGrace from 'close-with-grace';
import { loadDemoData } from '../demo/load';
import { testLogins } from '../demo/people';
import { DEV_DATABASE_URL } from './database';
import { startDevApi } from './start';

/** Starts the dev API from the environment, and prints how to use it. */
export async function runDevApi() {
  const api = await startDevApi({
    env: { ...process.env, DATABASE_URL: DEV_DATABASE_URL },
    log: console.log,
  });
  closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await api.app.close();
  });

  const { db } = api.context;
  if (
    process.env.DEMO_DATA !== '0' &&
    !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst())
  ) {
    console.log('Loading made-up demo data…');
    await loadDemoData(api);
  }

  console.log(`\nAPI: ${api.url}`);
  if (await db.selectFrom('database_marks').selectAll().executeTakeFirst()) {
    console.log('Test logins (codes are printed here):');
    for (const { role, phone } of Object.values(testLogins)) {
      console.log(`  ${formatPhone(phone)}  ${role}`);
    }
  }
  return api;
}
