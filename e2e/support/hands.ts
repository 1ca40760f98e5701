// Two ways to work the same screens: by touch, and by keyboard alone.
import type { Locator, Page } from '@playwright/test';

export interface Hands {
  press: (control: Locator) => Promise<void>;
  type: (field: Locator, text: string) => Promise<void>;
}

export const BY_TOUCH: Hands = {
  press: (control) => control.click(),
  type: (field, text) => field.fill(text),
};

const MOST_TABS = 80;

/** The key that moves the focus towards `target`, or null once it is there. */
function keyTowards(target: Element) {
  const focused = document.activeElement ?? document.body;
  if (target === focused) return null;
  const ahead = focused.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_FOLLOWING;
  return ahead ? 'Tab' : 'Shift+Tab';
}

export function byKeyboard({ keyboard }: Page): Hands {
  async function tabTo(control: Locator) {
    await control.and(control.page().locator(':not([aria-disabled="true"])')).waitFor();
    for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
      const key = await control.evaluate(keyTowards);
      if (!key) return;
      await keyboard.press(key);
    }
    throw new Error(`${MOST_TABS} presses of Tab did not reach ${control}`);
  }
  return {
    async press(control) {
      await tabTo(control);
      await keyboard.press('Enter');
    },
    async type(field, text) {
      await tabTo(field);
      await keyboard.press('ControlOrMeta+A');
      await keyboard.type(text);
    },
  };
}
