import axios from 'axios';
import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { developmentDependencies } from './dependencies';
import { switchedHttpAdapter } from './fakes/switchedHttpAdapter';
import { DevelopmentPanel } from './panel/DevelopmentPanel';
import { loadSwitches } from './panel/switches';
import { preserveCoveredScreenLayout } from './preview/coveredScreens';

axios.defaults.adapter = switchedHttpAdapter;
if (Platform.OS === 'web') preserveCoveredScreenLayout();

function DevelopmentApp(): ReactNode {
  const [areSwitchesLoaded, setAreSwitchesLoaded] = useState(false);

  useEffect(() => {
    void loadSwitches().then(() => setAreSwitchesLoaded(true));
  }, []);

  if (!areSwitchesLoaded) return null;
  return (
    <App dependencies={developmentDependencies}>
      <DevelopmentPanel />
    </App>
  );
}

registerRootComponent(DevelopmentApp);
