import './installBrowserShims';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {applyFontScale} from './applyFontScale';
import {createPreview} from './createPreview';
import {DevToolsPanel} from './panel/DevToolsPanel';

const preview = createPreview();
window.preview = preview;

// react-native-web takes a DOM element where the types of React Native expect a number.
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('phone') as never,
  initialProps: {},
});
createRoot(document.getElementById('dev-tools')!).render(<DevToolsPanel preview={preview} />);

applyFontScale(preview.fontScale.getValue());
preview.fontScale.subscribe(applyFontScale);
