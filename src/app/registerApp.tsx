import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import type {Services} from '../shared/services';
import {runBackgroundTask} from './model/backgroundTask';
import {createStore} from './model/createStore';
import {App} from './ui/App';

/** Registers the root component and the background task, which share one store. */
export function registerApp(services: Services) {
  const store = createStore(services);
  services.push.onWake(() => store.dispatch(runBackgroundTask()));
  AppRegistry.registerComponent(appName, () => () => <App services={services} store={store} />);
  return store;
}
