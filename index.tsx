import { registerRootComponent } from 'expo';

import { secureTokenStorage } from '@/account/tokenStorage';
import { requireHttpsUrl } from '@/api/requireHttpsUrl';
import { App } from '@/App';
import type { AppDependencies } from '@/dependencies';
import { deviceConnectivity } from '@/device/connectivity';
import { deviceFiles } from '@/device/deviceFiles';
import { deviceSpeech } from '@/pronunciation/speech';

const dependencies: AppDependencies = {
  apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  connectivity: deviceConnectivity,
  files: deviceFiles,
  speech: deviceSpeech,
  tokenStorage: secureTokenStorage,
};

registerRootComponent(() => <App dependencies={dependencies} />);
