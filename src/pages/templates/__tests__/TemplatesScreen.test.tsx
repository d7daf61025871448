import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, startTestApp} from '../../../../test/renderApp';
import {chooseFromRowMenu, enterText, pressControl} from '../../../../test/screenActions';
import {getTitles, startWithTemplates} from '../../../../test/templateLibrary';
import {setFavorite, updateTemplates} from '../../../entities/template';

const DRAFTS = [{title: 'Address', keyword: ';addr'}, {title: 'Signature'}];

it('shows only the templates that match the query', async () => {
  await renderApp(await startWithTemplates(DRAFTS));

  await enterText('Search templates', 'sig');

  expect(screen.getAllByText(/^(Address|Signature)$/).map(title => title.children)).toEqual([
    ['Signature'],
  ]);
});

it('mounts fewer than 50 rows of 5,000', async () => {
  await renderApp(
    await startWithTemplates(Array.from({length: 5000}, (_, index) => ({title: `Entry ${index}`}))),
  );

  expect(screen.getAllByText(/^Entry/).length).toBeLessThan(50);
});

it('duplicates a template from its menu', async () => {
  const {store} = await renderApp(await startWithTemplates(DRAFTS));

  await chooseFromRowMenu(/^Address/, 'Duplicate');

  expect(getTitles(store)).toEqual(['Address', 'Address copy', 'Signature']);
});

it('keeps a template when its deletion is cancelled', async () => {
  const {store} = await renderApp(await startWithTemplates(DRAFTS));
  await chooseFromRowMenu(/^Address/, 'Delete');

  await pressControl('Cancel');

  expect(getTitles(store)).toEqual(['Address', 'Signature']);
});

it('restores a deleted template from Recently deleted', async () => {
  const {store} = await renderApp(await startWithTemplates(DRAFTS));
  await chooseFromRowMenu(/^Address/, 'Delete');
  await pressControl('Delete');
  await pressControl('More options');
  await pressControl('Recently deleted');

  await pressControl('Restore Address');

  expect(getTitles(store)).toEqual(['Address', 'Signature']);
});

it('moves a favourite up through an accessibility action', async () => {
  const app = await startWithTemplates(DRAFTS);
  for (const {id} of app.templates) {
    await app.store.dispatch(setFavorite(id, true));
  }
  await renderApp(app);

  await fireEvent(screen.getByRole('button', {name: /^Signature/}), 'accessibilityAction', {
    nativeEvent: {actionName: 'Move up'},
  });

  expect(getTitles(app.store)).toEqual(['Signature', 'Address']);
});

it('marks both templates that have one keyword', async () => {
  const app = await startWithTemplates(DRAFTS);
  await app.store.dispatch(
    updateTemplates(() => [{template: {...app.templates[1], keyword: ';ADDR'}}]),
  );

  await renderApp(app);

  expect(screen.getAllByText(/Another template has this keyword/)).toHaveLength(2);
});

it('shows a banner when a stored record is damaged', async () => {
  const {services} = await startWithTemplates(DRAFTS);
  await services.storage.setMany({'template/damaged': '{'});

  await renderApp(await startTestApp(services));

  expect(await screen.findByText('1 saved item could not be read')).toBeOnTheScreen();
});

it('shortens the title of a duplicate by whole characters to fit its suffix', async () => {
  const {store} = await renderApp(await startWithTemplates([{title: '😀'.repeat(30)}]));

  await chooseFromRowMenu(/^😀/, 'Duplicate');

  expect(getTitles(store)).toContain(`${'😀'.repeat(27)} copy`);
});
