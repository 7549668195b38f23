import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';

import { ServicesContext, type Services } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app with `services`. An entry point can put its own `Wrapper` around it. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment
) {
  preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} wrapper={Wrapper} />
      </ServicesContext>
    );
  });
}
