// Playwright's web server: a newly seeded database, a static preview and the real services.
import { rmSync } from 'node:fs';

import { e2eEnvironment, RUN_DIRECTORY } from './environment';
import { runOrExit, runServices } from '../../dev/scripts/services';

const { API_PORT, EXPO_PORT } = e2eEnvironment;

rmSync(RUN_DIRECTORY, { recursive: true, force: true });
runOrExit('npm run --silent dev:setup -- --reset', e2eEnvironment);
runOrExit('cd dev && npx expo export --platform web --no-minify', e2eEnvironment);

runServices({
  appCommand: `npx serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${EXPO_PORT}`,
  runserverArguments: `127.0.0.1:${API_PORT} --noreload`,
  environment: { ...e2eEnvironment, NO_UPDATE_CHECK: '1' },
});
