import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import App from '../App';
import { createDevServices } from './createDevServices';
import DevPanel from './panel/DevPanel';
import { createSwitches } from './standIns/switches';

const SWITCHES_STORAGE_KEY = 'dev/switches';

async function createDevEnvironment() {
  const switches = createSwitches(JSON.parse(await AsyncStorage.getItem(SWITCHES_STORAGE_KEY)));
  switches.subscribe(() =>
    AsyncStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(switches.getValues())),
  );
  // Playwright and the debugger's console reach the switches through this global.
  globalThis.devSwitches = switches;
  return { switches, services: await createDevServices(switches) };
}

function DevRoot() {
  const [environment, setEnvironment] = useState(null);
  useEffect(() => {
    createDevEnvironment().then(setEnvironment);
  }, []);
  if (!environment) return null;
  return (
    <>
      <App services={environment.services} />
      <DevPanel {...environment} />
    </>
  );
}

registerRootComponent(DevRoot);
