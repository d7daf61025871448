import {render, screen} from '@testing-library/react-native';
import {App, createStore} from '..';
import {createTestServices, renderApp, startTestApp} from '../../../test/renderApp';
import {pressControl} from '../../../test/screenActions';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('starts on retry after a failed storage read', async () => {
  const services = createTestServices();
  services.storageCondition.setValue('unreadable');
  await render(<App services={services} store={createStore(services)} />);
  await screen.findByText('Keychime could not open its data');
  services.storageCondition.setValue('working');

  await pressControl('Try again');

  expect(await screen.findByText('Welcome to Keychime')).toBeOnTheScreen();
});

it('returns to Templates on retry after a render error', async () => {
  const throwRenderError = () => {
    throw new Error('Render failed');
  };
  const views = {...createTestServices().views, HighlightedTextInput: throwRenderError};
  await renderApp(await startTestApp(createTestServices({views})));
  await pressControl('Create your first template');

  await pressControl('Try again');

  expect(await screen.findByText('Type it once')).toBeOnTheScreen();
});
