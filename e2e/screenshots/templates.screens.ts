import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('shows the list, search and deletion states for a library with templates', async ({app}) => {
  await app.launchWithSampleData();
  await captureMainScreen(app, 'templates-list');

  await app.getField('Search templates').fill('name');
  await captureScreen(app, 'templates-search');
  await app.getField('Search templates').fill('zebra');
  await captureScreen(app, 'templates-no-matches');
  await app.pressButton('Clear search');

  await app.longPressButton(/^Signature/);
  await captureScreen(app, 'templates-menu');
  await app.pressButton('Delete');
  await captureScreen(app, 'templates-delete');
  await app.pressButton('Delete');
  await captureScreen(app, 'templates-deleted');

  await app.page.reload();
  await app.pressButton('More options');
  await app.pressButton('Recently deleted');
  await captureScreen(app, 'recently-deleted-list');
});

test('shows the empty states and the starter templates for an empty library', async ({app}) => {
  await app.launchEmptyApp();
  await captureMainScreen(app, 'templates-empty');

  await app.pressButton('More options');
  await app.pressButton('Recently deleted');
  await captureScreen(app, 'recently-deleted-empty');
  await app.pressButton('Back');

  await app.pressButton('Browse starters');
  await app.pressButton('Add Signature');
  await captureScreen(app, 'starters-list');
});

test('shows the editor states for an existing template and a new one', async ({app}) => {
  await app.launchWithSampleData();
  await app.longPressButton(/^Weekend plan/);
  await app.pressButton('Edit');
  await app.getField('Message').fill('It’s {{weather}} in {{city}}. Beach?');
  await captureMainScreen(app, 'editor-unmatched-token');

  await app.pressButton(/^weather/);
  await captureScreen(app, 'blank-editor-weather');
  await app.page.getByRole('radio', {name: 'Date'}).click();
  await app.page.getByRole('radio', {name: 'Today'}).click();
  await captureScreen(app, 'blank-editor-date');
  await app.pressButton('Done');

  await app.pressButton('Back');
  await captureScreen(app, 'editor-discard');
  await app.pressButton('Discard');

  await app.pressButton('New template');
  await captureScreen(app, 'editor-new');
  await app.getField('Keyword').fill(';sig');
  await app.pressButton('Save');
  await captureScreen(app, 'editor-errors');
});

test('shows the Fill Sheet for templates with and without blanks', async ({app}) => {
  await app.launchWithSampleData();
  await app.page.evaluate(() => window.preview.services.clipboard.setText('Priya'));
  await app.pressButton(/^Running late/);
  await app.getField('Where?').click();
  await captureMainScreen(app, 'fill-sheet-filling');
  await app.pressButton('Close');

  await app.pressButton(/^Delivery address/);
  await captureScreen(app, 'fill-sheet-no-blanks');
  await app.pressButton('Close');

  await app.pressButton(/^Split the bill/);
  await expect(app.getField('Their share')).toHaveValue('£17.20');
  await captureScreen(app, 'fill-sheet-currency');
  await app.pressButton('Close');

  await app.pressButton(/^Invoice reminder/);
  await app.pressButton('Copy');
  await captureScreen(app, 'fill-sheet-required');
});

test('shows the look-up status in the Fill Sheet while offline or loading', async ({app}) => {
  await app.launchWithSampleData();
  await app.setNetwork('offline');
  await app.pressButton(/^Weekend plan/);
  // Focusing a field of the moving sheet would scroll its clipped container.
  await expect(app.getButton('Copy')).toBeInViewport({ratio: 1});
  await app.getField('Place').fill('Berlin');
  await expect(app.getText('You are offline')).toBeVisible();
  await captureScreen(app, 'fill-sheet-offline');

  await app.page.route('**/values/**', () => {});
  await app.setNetwork('cellular');
  await app.pressButton('Try again');
  await captureScreen(app, 'fill-sheet-loading');
});
