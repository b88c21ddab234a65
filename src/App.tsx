import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/ui/ConfirmProvider';
import { DeviceProviders } from './components/ui/DeviceProviders';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { TapShield } from './components/ui/TapShield';
import { ToastProvider } from './components/ui/ToastProvider';
import { useFontsReady } from './components/ui/useFontsReady';
import { PhotoProvider } from './Screens/navigation/PhotoProvider';
import { RootNavigator } from './Screens/navigation/RootNavigator';
import { credentials } from './services/credentials';
import { createDeviceStorage } from './services/deviceStorage';
import { shelf } from './services/files/shelf';
import { serverUrl } from './services/serverUrl';
import { createStore } from './store/createStore';
import { refreshSaved } from './store/offline/refreshSaved';
import { restoreSignIn, stopStoring } from './store/signIn';

export function App() {
  const [store] = useState(() =>
    createStore({ serverUrl: serverUrl(), credentials, storage: createDeviceStorage(), shelf }),
  );
  const fontsReady = useFontsReady();

  useEffect(() => {
    void store.dispatch(restoreSignIn());
    return () => void store.dispatch(stopStoring());
  }, [store]);

  // If the saved copy caused the fault, starting again would otherwise meet it again.
  const renewSaved = () => void store.dispatch(refreshSaved('allNotes'));

  return (
    <Provider store={store}>
      <DeviceProviders>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <ErrorBoundary onFault={renewSaved}>
            {(restarted) => (
              <PhotoProvider>
                <ConfirmProvider>
                  <ToastProvider>
                    {fontsReady && <RootNavigator afresh={restarted} />}
                  </ToastProvider>
                </ConfirmProvider>
              </PhotoProvider>
            )}
          </ErrorBoundary>
          <TapShield />
        </SafeAreaProvider>
      </DeviceProviders>
    </Provider>
  );
}
