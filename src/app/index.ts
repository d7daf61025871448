export {runBackgroundTask, startApp} from './model/backgroundTask';
export {createStore, type AppStore} from './model/createStore';
export {registerApp} from './registerApp';
export {App} from './ui/App';
