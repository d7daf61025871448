import {useCallback, useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {selectSettings} from '../../entities/settings';
import {logError, useAppDispatch, useAppSelector} from '../../shared/lib';
import {ServicesContext, useServices, type Services} from '../../shared/services';
import {Screen, SnackbarProvider, ThemeProvider} from '../../shared/ui';
import {runBackgroundTask} from '../model/backgroundTask';
import type {AppStore} from '../model/createStore';
import {selectStartupStatus} from '../model/startupSlice';
import {RootNavigator} from '../navigation/RootNavigator';
import {CrashBoundary} from './CrashBoundary';
import {FailureScreen} from './FailureScreen';

function AppContent() {
  const dispatch = useAppDispatch();
  const {appLifecycle} = useServices();
  const status = useAppSelector(selectStartupStatus);
  const themeName = useAppSelector(state => selectSettings(state).themeName);
  const refreshApp = useCallback(() => dispatch(runBackgroundTask()).catch(logError), [dispatch]);

  useEffect(() => {
    refreshApp();
    return appLifecycle.onForeground(refreshApp);
  }, [appLifecycle, refreshApp]);

  return (
    <ThemeProvider themeName={themeName}>
      <CrashBoundary>
        {status === 'loading' && <Screen>{null}</Screen>}
        {status === 'failed' && <FailureScreen kind="loadFailure" onRetry={refreshApp} />}
        {status === 'ready' && <RootNavigator />}
      </CrashBoundary>
    </ThemeProvider>
  );
}

export function App({services, store}: {services: Services; store: AppStore}) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <SnackbarProvider>
                <AppContent />
              </SnackbarProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
