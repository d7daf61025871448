import {expect, test} from './support/fixtures';
import type {PhoneApp} from './support/PhoneApp';

async function dragHandle(app: PhoneApp, sourceTitle: string, targetRowName: RegExp) {
  const source = (await app.getButton(`Reorder ${sourceTitle}`).boundingBox())!;
  const target = (await app.getButton(targetRowName).boundingBox())!;
  const x = source.x + source.width / 2;
  await app.page.mouse.move(x, source.y + source.height / 2);
  await app.page.mouse.down();
  await app.page.waitForFunction(() => window.preview.services.haptics.playedEffects.length > 0);
  await app.page.mouse.move(x, target.y + target.height / 2, {steps: 20});
  await app.page.mouse.up();
}

async function expectFavoriteOrder(app: PhoneApp, titles: string[]) {
  const readLabels = () =>
    app.getButton(/^Reorder/).evaluateAll(handles => handles.map(handle => handle.ariaLabel));
  await expect.poll(readLabels).toEqual(titles.map(title => `Reorder ${title}`));
}

test('acceptance 1: a fresh install shows the empty state and the create button', async ({app}) => {
  await app.launchFreshInstall();

  for (const stepNumber of [1, 2, 4, 5]) {
    await expect(app.getText(`${stepNumber} of 5`)).toBeVisible();
    await app.pressButton('Skip');
  }

  await expect(app.getText('Type it once')).toBeVisible();
  await expect(app.getButton('Create your first template')).toBeVisible();
});

test('acceptance 2: a token without a blank shows an error and saves nothing', async ({app}) => {
  await app.launchEmptyApp();
  await app.pressButton('Create your first template');
  await app.getField('Title').fill('Trip');
  await app.getField('Message').fill('See you in {{city}}');

  await app.pressButton('Save');

  await expect(app.getText('{{city}} has no blank yet.')).toBeVisible();
  await expect(app.getText('Not saved yet')).toBeVisible();
  await app.page.reload();
  await expect(app.getButton('Create your first template')).toBeVisible();
});

test('acceptance 3: a userName blank is prefilled with the name from Settings', async ({app}) => {
  await app.launchEmptyApp();
  await app.openTab('Settings');
  await app.pressButton(/^Name/);
  await app.getField('Name').fill('Sam');
  await app.pressButton('Save');
  await app.openTab('Templates');
  await app.pressButton('Browse starters');
  await app.pressButton('Add Signature');
  await app.pressButton('Back');

  await app.pressButton(/^Signature/);

  await expect(app.getField('Your name')).toHaveValue('Sam');
});

test('acceptance 5: a dragged favourite keeps its position after a restart', async ({app}) => {
  await app.launchWithSampleData();
  await app.longPressButton(/^Log expense/);
  await app.pressButton('Remove from favourites');
  await expectFavoriteOrder(app, ['Running late', 'Signature']);

  await dragHandle(app, 'Signature', /^Running late/);
  await expectFavoriteOrder(app, ['Signature', 'Running late']);
  await app.page.reload();

  await expectFavoriteOrder(app, ['Signature', 'Running late']);
});

test('a favourite dropped among the other templates becomes the last favourite', async ({app}) => {
  await app.launchWithSampleData();

  await dragHandle(app, 'Running late', /^Delivery address/);

  await expectFavoriteOrder(app, ['Signature', 'Log expense', 'Running late']);
});

test('a new user writes, reloads, fills and copies a template', async ({app}) => {
  await app.launchFreshInstall();
  await app.getField('Your name').fill('Sam');
  for (const stepNumber of [1, 2, 3, 4]) {
    await expect(app.getText(`${stepNumber} of 5`)).toBeVisible();
    await app.pressButton('Continue');
  }
  await app.pressButton('Turn on the keyboard');
  await app.pressButton('Start using Keychime');
  await app.pressButton('Create your first template');
  await app.getField('Title').fill('Greeting');
  await app.getField('Message').pressSequentially('Hi {{friend}}, it is ');
  await app.pressButton('Add “friend”');
  await app.pressButton('Insert a blank');
  await app.pressButton('New blank');
  await app.getField('Name').fill('me');
  await app.page.getByRole('radio', {name: 'My name'}).click();
  await app.pressButton('Done');
  await app.pressButton('Save');
  await expect(app.getButton(/^Greeting/)).toBeVisible();
  await app.page.reload();

  await app.pressButton(/^Greeting/);
  await app.getField('friend').fill('Priya');
  await app.pressButton('Copy');

  await expect.poll(() => app.readClipboard()).toBe('Hi Priya, it is Sam');
});

test('a weather blank shows the server’s value for a changed place', async ({app}) => {
  await app.launchWithSampleData();
  await app.pressButton(/^Weekend plan/);

  await app.getField('Place').fill('Berlin');

  await expect(app.getField('Weather')).toHaveValue('2°C and overcast');
});

test('a currency blank converts a changed amount at the server’s rate', async ({app}) => {
  await app.launchWithSampleData();
  await app.pressButton(/^Split the bill/);

  await app.getField('Amount').fill('100');

  await expect(app.getField('Their share')).toHaveValue('£86.00');
});

test('the close button dismisses an untouched Fill Sheet', async ({app}) => {
  await app.launchWithSampleData();
  await app.pressButton(/^Signature/);

  await app.pressButton('Close');

  await expect(app.getButton('Paste-ready')).toHaveCount(0);
});

test('a double tap on a template leaves its Fill Sheet open', async ({app}) => {
  await app.launchWithSampleData();

  await app.getButton(/^Signature/).dblclick({delay: 40});

  await expect(app.getButton('Copy')).toBeInViewport({ratio: 1});
});

test('a tap on the scrim dismisses an open Fill Sheet', async ({app}) => {
  await app.launchWithSampleData();
  await app.pressButton(/^Signature/);
  await app.pressButton('Copy');

  await app.page.mouse.click(20, 20);

  await expect(app.getButton('Copy')).toHaveCount(0);
});

test('the next tap dismisses a confirmation message', async ({app}) => {
  await app.launchWithSampleData();
  await app.longPressButton(/^Signature/);
  await app.pressButton('Duplicate');
  await expect(app.getText('Duplicated')).toBeVisible();

  await app.getField('Search templates').click();

  // A retrying assertion would also pass once the message times out.
  expect(await app.getText('Duplicated').count()).toBe(0);
});
