/// <reference types="expo/types" />
import './global.css';

import { FONT_ASSETS } from '@chalkmark/ui';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { App } from '@/App';

import { createDeviceServices } from './device';

const services = createDeviceServices();
void preventAutoHideAsync();

function PhoneApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After `fontError`, text is drawn in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <App services={services} /> : null;
}

registerRootComponent(PhoneApp);
