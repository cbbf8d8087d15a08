import {Suspense, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider as StoreProvider} from 'react-redux';
import {ErrorBoundary} from './app/components/ErrorBoundary';
import {ToastHost} from './app/components/ToastHost';
import {ServicesContext} from './app/context/ServicesContext';
import {ThemeProvider} from './app/context/ThemeContext';
import {useLaunch} from './app/hooks/useLaunch';
import {createI18n} from './app/i18n';
import {AppNavigator} from './app/navigation/AppNavigator';
import {createStore} from './app/redux/store';
import {LaunchScreen} from './app/screens/LaunchScreen';
import type {Services} from './app/services';

function Screens() {
  const isLaunched = useLaunch();
  return (
    <Suspense fallback={<LaunchScreen />}>
      <ErrorBoundary>
        {isLaunched ? <AppNavigator /> : <LaunchScreen />}
      </ErrorBoundary>
    </Suspense>
  );
}

export default function App({services}: {services: Services}) {
  const [store] = useState(() => createStore(services));
  const [i18n] = useState(() => createI18n(services.device.getLanguageTags()));
  const {SafeAreaProvider} = services.views;

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <ThemeProvider>
                <Screens />
                <ToastHost />
              </ThemeProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
