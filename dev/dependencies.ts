import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { secureTokenStorage } from '@/account/tokenStorage';
import type { AppDependencies } from '@/dependencies';
import { deviceFiles } from '@/device/deviceFiles';

import { buildSwitchedApiScript } from './fakes/player/switchedPlayerApi';
import { withSwitchedProcess } from './fakes/player/withSwitchedProcess';
import { switchedBilling } from './fakes/switchedBilling';
import { switchedConnectivity } from './fakes/switchedConnectivity';
import { switchedSpeech } from './fakes/switchedSpeech';
import { browserFiles } from './preview/browserFiles';
import { browserTokenStorage } from './preview/browserTokenStorage';
import { PreviewWebView } from './preview/PreviewWebView';

const isPreview = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
  if (isPreview) {
    // End-to-end tests store their own API's port.
    return `http://${location.hostname}:${localStorage.getItem('development:apiPort') ?? port}`;
  }
  return `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')}:${port}`;
}

export const developmentDependencies: AppDependencies = {
  apiUrl: getApiUrl(),
  billing: switchedBilling,
  buildPlayerApiScript: buildSwitchedApiScript,
  connectivity: switchedConnectivity,
  files: isPreview ? browserFiles : deviceFiles,
  speech: switchedSpeech,
  tokenStorage: isPreview ? browserTokenStorage : secureTokenStorage,
  WebView: withSwitchedProcess(isPreview ? PreviewWebView : WebView),
};
