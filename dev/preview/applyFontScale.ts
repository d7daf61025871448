import {Dimensions} from 'react-native';
import {MAX_FONT_SCALES, typography, type TextVariant} from '../../src/shared/config';

const styleElement = document.head.appendChild(document.createElement('style'));
let currentFontScale = 1;

// This listener is the first, so every useWindowDimensions receives the changed metrics.
Dimensions.addEventListener('change', () =>
  Object.assign(Dimensions.get('window'), {fontScale: currentFontScale}),
);

/** Returns the selector of the atomic class through which react-native-web sets `property`. */
function findClassSelector(property: string, points: unknown): string {
  const rule = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(candidate => candidate instanceof CSSStyleRule)
    .find(
      ({selectorText, style}) =>
        selectorText.startsWith('.r-') && style.getPropertyValue(property) === `${points}px`,
    );
  return rule?.selectorText ?? '.absent';
}

/** Imitates the phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale: number): void {
  const rules = Object.entries(typography).map(([variant, {fontSize = 0, lineHeight = 0}]) => {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[variant as TextVariant] ?? Infinity);
    const selector = `#phone ${findClassSelector('font-size', fontSize)}`;
    return `
      ${selector} {font-size: ${fontSize * scale}px}
      ${selector}${findClassSelector('line-height', lineHeight)} {line-height: ${lineHeight * scale}px}`;
  });
  styleElement.textContent = rules.join('');
  currentFontScale = fontScale;
  // react-native-web emits a change only if its measurement differs from the current metrics.
  Object.assign(Dimensions.get('window'), {fontScale: NaN});
  visualViewport?.dispatchEvent(new Event('resize'));
}
