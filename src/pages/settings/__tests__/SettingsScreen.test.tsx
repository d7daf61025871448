import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../../test/renderApp';
import {pressControl} from '../../../../test/screenActions';
import {startWithTemplates} from '../../../../test/templateLibrary';

it('applies a chosen theme at once', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl(/^Theme/);

  await pressControl('Phosphor', 'radio');

  expect(screen.getByRole('heading', {name: 'Theme'})).toHaveStyle({color: '#4DF76B'});
});

it('plays no haptic effect on Copy when haptics are off', async () => {
  const {services} = await renderApp(await startWithTemplates([{}]));
  await pressControl('Settings', 'tab');
  await pressControl('Haptics', 'switch');
  await pressControl('Templates', 'tab');
  await pressControl(/^Greeting/);

  await pressControl('Copy');

  expect(services.haptics.playedEffects).toEqual([]);
});
