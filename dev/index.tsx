import './global.css';

import { App } from '@/App';
import { FONT_ASSETS } from '@chalkmark/ui';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';

import { DeveloperPanel } from './DeveloperPanel';
import { createSampleValues, findSample } from './samples/samples';
import { createBrowserServices } from './services/createBrowserServices';

declare global {
  interface Window {
    /** Set by the benchmark, for a diary that does not fit into localStorage. */
    injectedStorage?: Map<string, string>;
  }
}

const sample = findSample(new URLSearchParams(location.search).get('sample'));
const services = createBrowserServices(
  sample ? createSampleValues(sample) : window.injectedStorage,
);

function DevApp(): ReactNode {
  return (
    <>
      <main className="phone">
        <App services={services} />
      </main>
      <DeveloperPanel currentSample={sample} />
    </>
  );
}

// A browser repaints text when its font arrives, so rendering does not wait for it.
void loadAsync(FONT_ASSETS);
registerRootComponent(DevApp);
