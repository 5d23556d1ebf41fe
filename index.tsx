import { registerRootComponent } from 'expo';
import { WebView } from 'react-native-webview';

import { secureTokenStorage } from '@/account/tokenStorage';
import { requireHttpsUrl } from '@/api/requireHttpsUrl';
import { App } from '@/App';
import type { AppDependencies } from '@/dependencies';
import { deviceConnectivity } from '@/device/connectivity';
import { deviceFiles } from '@/device/deviceFiles';
import { buildYouTubeApiScript } from '@/player/video/playerPage';
import { deviceSpeech } from '@/pronunciation/speech';
import { unavailableBilling } from '@/subscription/billing';

const dependencies: AppDependencies = {
  apiUrl: requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL),
  billing: unavailableBilling,
  buildPlayerApiScript: buildYouTubeApiScript,
  connectivity: deviceConnectivity,
  files: deviceFiles,
  speech: deviceSpeech,
  tokenStorage: secureTokenStorage,
  WebView,
};

registerRootComponent(() => <App dependencies={dependencies} />);
