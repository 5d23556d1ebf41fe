import { createContext, use } from 'react';

import type { TokenStorage } from '@/account/tokenStorage';
import type { Connectivity } from '@/device/connectivity';
import type { Files } from '@/device/files';
import type { BuildPlayerApiScript } from '@/player/video/playerPage';
import type { WebViewComponent } from '@/player/video/webViewTypes';
import type { Speech } from '@/pronunciation/speech';
import type { Billing } from '@/subscription/billing';

/** What differs between production, development and tests. Each entry point supplies its own. */
export interface AppDependencies {
  apiUrl: string;
  billing: Billing;
  buildPlayerApiScript: BuildPlayerApiScript;
  connectivity: Connectivity;
  files: Files;
  speech: Speech;
  tokenStorage: TokenStorage;
  WebView: WebViewComponent;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}
