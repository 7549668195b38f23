import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { expoVideoStorage } from '@/services/expoVideoStorage';
import { createVideoHost } from '@/services/videoHost';

import { VIDEO_SERVER_PORT } from './videoAddress';
import { createBrowserVideoStorage } from './videoBrowserStorage';

/** The videos come from the computer that serves the bundle, which the phone can already reach. */
export function createDevVideoServices() {
  const isBrowser = Platform.OS === 'web';
  const { hostname } = new URL(
    isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`
  );
  return {
    videoHost: createVideoHost(`http://${hostname}:${VIDEO_SERVER_PORT}`),
    videoStorage: isBrowser ? createBrowserVideoStorage() : expoVideoStorage,
  };
}
