import { lanNetworkSync } from 'lan-network';

import { loadEnvironment } from './environment';
import { runOrExit, runServices } from './services';

const environment = loadEnvironment();
const { API_PORT, EXPO_PORT } = environment;

runOrExit('npm run --silent dev:setup', environment);

console.log(`
  Siang

  Phone    exp://${lanNetworkSync().address}:${EXPO_PORT} in Expo Go, on this network
  Preview  http://localhost:${EXPO_PORT}
  Admin    http://localhost:${API_PORT}/admin/ (the test login is in dev/README.md)
  Mail     printed here

  Ctrl-C stops everything.
`);

runServices({
  appCommand: `npx expo start dev --go --port ${EXPO_PORT}`,
  runserverArguments: `0.0.0.0:${API_PORT}`,
  environment,
});
