import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {openFile, openSettingsPage} from '../support/transferSteps';

const RECEIVED_TEMPLATE = JSON.stringify({
  format: 'keychime',
  version: 1,
  templates: [
    {
      title: 'Invoice chaser',
      keyword: ';inv',
      body: 'Invoice {{number}} was due on {{date}}. Could you take a look? {{my name}}',
      blanks: [
        {key: 'number', label: '', type: 'number', source: 'none', required: true},
        {key: 'date', label: '', type: 'date', source: 'none', required: true},
        {key: 'my name', label: '', type: 'text', source: 'userName', required: false},
      ],
      shareTypes: [],
      isAction: true,
      desktopAction: 'Append to a note',
    },
  ],
});

const SCRIPT_MATCH = `
  - {trigger: ":ip", label: My IP address, replace: "{{ip}}", vars: [{name: ip, type: shell}]}`;

const ESPANSO_FILE = `matches:
  - {trigger: ":ooo", label: Out of office, form: "I am away until [[day]]. Ask [[colleague]]."}
  - {trigger: ":ty", label: Thanks, replace: "Thank you, that is a great help."}
  - {trigger: ":call", label: Call back, form: "Can I call you back at [[time]]?"}
  - {trigger: ":iban", label: Bank details, replace: "Sam Lee, sort code 00-00-00"}
  - {trigger: ":sig", label: Work signature, replace: "Sam Lee, Harbour Studio"}
  - {triggers: [":hi", ":hello"], label: Greeting, replace: "Hello $|$, how are you?"}${SCRIPT_MATCH}`;

const SHARED_IMAGE = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="160"><path d="M0 0h300v160H0z" fill="#9cd"/><path d="M0 160 90 50l70 80 50-50 90 80z" fill="#375"/></svg>',
)}`;

test('shows the import and export page for an empty and a non-empty library', async ({app}) => {
  await app.launchEmptyApp();
  await openSettingsPage(app, /^Import and export/);
  await captureScreen(app, 'import-export-empty');
  await app.page.evaluate(() => window.preview.loadSampleData());
  await captureMainScreen(app, 'import-export-default');
});

test('shows the import preview for a file with one template', async ({app}) => {
  await app.launchWithSampleData();
  await openFile(app, 'Invoice chaser.keychime', RECEIVED_TEMPLATE);
  await expect(app.getText('3 blanks')).toBeVisible();
  await captureMainScreen(app, 'import-preview-single');
});

test('shows each group of the import preview for a file with several templates', async ({app}) => {
  await app.launchWithSampleData();
  await openFile(app, 'base.yml', ESPANSO_FILE);
  await expect(app.getButton('Import 6')).toBeVisible();
  await captureMainScreen(app, 'import-preview-added');
  await app.pressButton(/^Out of office/);
  await captureScreen(app, 'import-preview-details');
  await app.pressButton('Done');
  for (const group of ['changed', 'skipped']) {
    await app.page.getByRole('radio', {name: group}).click();
    await captureScreen(app, `import-preview-${group}`);
  }
});

test('shows the reason in the import preview when a file adds no template', async ({app}) => {
  await app.launchWithSampleData();
  for (const [state, fileName, text] of [
    ['no-templates', 'scripts.yml', `matches:${SCRIPT_MATCH}`],
    ['nothing-new', 'home.csv', 'addr,"14 Harbour Lane, Flat 3, Bristol BS1 4QA",Delivery address'],
    ['error', 'menu.pdf', '%PDF-1.7'],
  ] as const) {
    await openFile(app, fileName, text);
    await expect(app.getButton('Done')).toBeVisible();
    await captureScreen(app, `import-preview-${state}`);
    await app.pressButton('Done');
  }

  await app.page.evaluate(() => {
    window.preview.services.files.readFile = () => new Promise(() => {});
  });
  await openFile(app, 'base.yml', ESPANSO_FILE);
  await expect(app.getText('Reading the file')).toBeVisible();
  await captureScreen(app, 'import-preview-loading');
});

test('shows the share target for a link, an image and no matching template', async ({app}) => {
  await app.launchEmptyApp();
  await app.queueNativeEvent({
    type: 'contentShared',
    content: {text: 'Harbour Café https://example.com/harbour-cafe'},
  });
  await expect(app.getText('No template takes a link yet')).toBeVisible();
  await captureScreen(app, 'share-target-empty');
  await app.page.evaluate(() => window.preview.loadSampleData());
  await captureMainScreen(app, 'share-target-link');
  await app.queueNativeEvent({type: 'contentShared', content: {imageUri: SHARED_IMAGE}});
  await expect(app.getButton(/^Split the bill/)).toBeVisible();
  await captureScreen(app, 'share-target-image');
});

test('shows the Android page before and after automation is enabled', async ({app}) => {
  await app.launchEmptyApp();
  await openSettingsPage(app, /^Voice and automation/);
  await captureMainScreen(app, 'automation-android');
  await app.page.getByRole('switch', {name: /^Allow automation apps/}).click();
  await app.getButton(/^Extra “token”/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'automation-token');
});

test('shows the iOS Automation page and the responses to a pause link and an unknown link', async ({
  app,
}) => {
  await app.launchWithSampleData('2027-01-11T09:00Z');
  await app.page.evaluate(() => window.preview.services.device.platformState.setValue('ios'));
  await openSettingsPage(app, /^Voice and automation/);
  await captureScreen(app, 'automation-ios');
  await app.queueNativeEvent({type: 'linkOpened', url: 'keychime://pause?period=evening'});
  await expect(app.getText('Pause alarms for the evening?')).toBeVisible();
  await captureScreen(app, 'link-pause-confirmation');
  await app.pressButton('Cancel');
  await app.queueNativeEvent({type: 'linkOpened', url: 'keychime://unknown'});
  await expect(app.getText(/does not know this link/)).toBeVisible();
  await captureScreen(app, 'link-unknown');
});
