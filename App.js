import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import ErrorBoundary from './components/app/ErrorBoundary';
import TranslationProvider from './components/app/TranslationProvider';
import DownloadToasts from './components/offline/DownloadToasts';
import ToastHost from './components/ui/ToastHost';
import useAppStore from './hooks/useAppStore';
import { ServicesContext } from './hooks/useServices';
import Navigation from './navigation/Navigation';
import FirstRunScreen from './screens/settings/FirstRunScreen';
import { selectHasAcceptedNotice } from './store/settings';

const FONT_FILES = {
  BarlowCondensed_700Bold,
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const store = useAppStore(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // After a font error the app runs with the system font.
  const isReady = store !== null && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <TranslationProvider>
              <ErrorBoundary>
                <AppContent />
              </ErrorBoundary>
              <ToastHost />
              <DownloadToasts />
            </TranslationProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  return useSelector(selectHasAcceptedNotice) ? <Navigation /> : <FirstRunScreen />;
}
