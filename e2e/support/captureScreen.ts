import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {writeFile, mkdir} from 'node:fs/promises';
import type {PhoneApp} from './PhoneApp';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_FRAME_COUNT = 5;

/** Waits for two equal frames, except on a screen that animates without end. */
async function saveScreenshot(page: Page, fileName: string) {
  const takeFrame = () => page.screenshot({style: '#dev-tools {display: none}'});
  let frame = await takeFrame();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await takeFrame();
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(`${OUTPUT_DIRECTORY}/${fileName}.png`, frame);
}

async function saveBothSchemes(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
}

/** Saves the current screen in light and dark, and checks it with axe. `name` is `<screen>-<state>`. */
export async function captureScreen({page}: PhoneApp, name: string) {
  await saveBothSchemes(page, name);
  const {violations} = await new AxeBuilder({page}).include('#phone').analyze();
  const problems = violations.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(problems, `axe violations in ${name}`).toEqual([]);
}

/** Also saves a main screen at 320 points, at two-pane width and at 200% text size. */
export async function captureMainScreen(app: PhoneApp, name: string) {
  const {page} = app;
  const setFontScale = (scale: number) =>
    page.evaluate(value => window.preview.fontScale.setValue(value), scale);
  await captureScreen(app, name);

  await page.setViewportSize({width: 320, height: 640});
  await saveBothSchemes(page, `${name}-narrow`);
  await page.setViewportSize({width: 840, height: 700});
  await saveBothSchemes(page, `${name}-wide`);
  await page.setViewportSize({width: 390, height: 844});
  await setFontScale(2);
  await saveBothSchemes(page, `${name}-large-text`);
  await setFontScale(1);
}
