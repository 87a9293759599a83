const TOUCH_ACTION_RULES = `
  [role='slider'], [role='slider'] * { touch-action: pan-y !important; }
  [data-testid='photo-viewport'] { touch-action: none !important; }
`;

/**
 * A browser decides between a scroll and a gesture from `touch-action`, which Gesture Handler's
 * web build resets whenever a gesture's configuration changes.
 */
export function installTouchActionRules() {
  const style = document.createElement('style');
  style.textContent = TOUCH_ACTION_RULES;
  document.head.append(style);
}
