import ErrorBoundary from '../components/app/ErrorBoundary';

/** Confines a rendering error to its screen, so that the map and the bulletin stay reachable. */
export function renderScreenLayout({ navigation, children }) {
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>;
}
