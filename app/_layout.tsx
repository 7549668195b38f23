export { ErrorBoundary } from '@/shell/FailureScreen';
export { RootLayout as default, routeSettings as unstable_settings } from '@/shell/RootLayout';
