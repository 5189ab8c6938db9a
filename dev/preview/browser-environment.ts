/**
 * Gives the browser what the app expects of a phone. It must be imported before the app, because
 * some libraries read `I18nManager.isRTL` once, at import.
 */

import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Dimensions,
  I18nManager,
  Platform,
} from 'react-native';
import { reportScrollDrags, suppressClickAfterLongPress } from './browser-touch';

const STYLE_RULES = `
  * { user-select: none; overflow-anchor: none; }
  input, textarea { user-select: text; outline: none; }
  /* A native stack keeps the layout of a covered screen, and so its scroll position. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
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

/** `?fontScale=1.3` stands in for the system's text size. */
function applyFontScale(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

if (Platform.OS === 'web') {
  applyRightToLeft();
  addStyleRules();
  mapEscapeToBack();
  applyFontScale();
  suppressClickAfterLongPress();
  reportScrollDrags();
  // react-native-web lacks these.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  Appearance.setColorScheme = () => {};
}
