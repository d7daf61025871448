import {foldText} from '../foldText';

it.each([
  ['Café', 'cafe'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Þórður', 'thordur'],
  ['Straße', 'strasse'],
  ['I’m', "i'm"],
  ['ΟΔΌΣ', 'οδοσ'],
])('folds %s to %s', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
