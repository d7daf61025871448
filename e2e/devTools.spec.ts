import {expect, test} from './support/fixtures';

test('Reset returns the preview to a fresh install', async ({app}) => {
  await app.launchWithSampleData();
  await app.pressButton('Dev tools');

  await app.pressButton('Reset');

  await expect(app.getField('Your name')).toBeEmpty();
});
