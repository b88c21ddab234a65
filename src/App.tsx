import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/ConfirmProvider';
import { DeviceProviders } from './components/DeviceProviders';
import { fontFiles } from './components/fontFiles';
import { ToastProvider } from './components/ToastProvider';
import { PhotoProvider } from './Screens/navigation/PhotoProvider';
import { RootNavigator } from './Screens/navigation/RootNavigator';
import { credentials } from './services/credentials';
import { createDeviceStorage } from './services/deviceStorage';
import { shelf } from './services/files/shelf';
import { serverUrl } from './services/serverUrl';
import { createStore } from './store/createStore';
import { restoreSignIn, stopStoring } from './store/signIn';

export function App() {
  const [store] = useState(() =>
    createStore({ serverUrl: serverUrl(), credentials, storage: createDeviceStorage(), shelf }),
  );
  const [fontsLoaded, fontError] = useFonts(fontFiles);

  useEffect(() => {
    void store.dispatch(restoreSignIn());
    return () => void store.dispatch(stopStoring());
  }, [store]);

  return (
    <Provider store={store}>
      <DeviceProviders>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <PhotoProvider>
            <ConfirmProvider>
              <ToastProvider>{(fontsLoaded || fontError) && <RootNavigator />}</ToastProvider>
            </ConfirmProvider>
          </PhotoProvider>
        </SafeAreaProvider>
      </DeviceProviders>
    </Provider>
  );
}
