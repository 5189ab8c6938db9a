/**
 * Gives the browser what the app expects of a phone. It must be imported before the app, because
 * some libraries read `I18nManager.isRTL` once, at import.
 */

import { AccessibilityInfo, Appearance, BackHandler, I18nManager, Platform } from 'react-native';

const STYLE_RULES = `
  * { user-select: none; text-underline-offset: 0.45em; }
  input, textarea { user-select: text; outline: none; }
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: white !important; }
`;

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

function applyRightToLeft(): void {
  document.documentElement.dir = 'rtl';
  document.documentElement.lang = 'fa';
  Object.assign(I18nManager, { isRTL: true });
}

function addStyleRules(): void {
  const style = document.createElement('style');
  style.textContent = STYLE_RULES;
  document.head.append(style);
}

function mapEscapeToBack(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  document.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key === 'Escape') [...listeners].at(-1)?.({ type: 'hardwareBackPress', timeStamp });
  });
}

if (Platform.OS === 'web') {
  applyRightToLeft();
  addStyleRules();
  mapEscapeToBack();
  // react-native-web lacks these two.
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  Appearance.setColorScheme = () => {};
}
