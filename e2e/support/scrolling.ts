import type { Locator, Page } from '@playwright/test';

export async function scrollToTop(locator: Locator, topMargin = 0) {
  await locator.evaluate((element: HTMLElement, margin) => {
    element.style.scrollMarginTop = `${margin}px`;
    element.scrollIntoView();
  }, topMargin);
}

export function scrollToHeading(page: Page, name: string, topMargin = 8) {
  return scrollToTop(page.getByRole('heading', { name }), topMargin);
}
