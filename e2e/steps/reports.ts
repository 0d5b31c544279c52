import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Phone } from '../support/Phone';

export async function openReports(phone: Phone) {
  await phone.openTab('Plus');
  await phone.pressButton(/^Rapports/);
}

/** Presses an export button and returns the shared file. The content of a PDF is its HTML. */
export async function exportFile(phone: Phone, buttonName: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download', { timeout: 120_000 }),
    phone.pressButton(buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

/** Prints html with Chromium, to path when one is given, and measures what does not fit. */
export async function printDocument(page: Page, html: string, path?: string) {
  await page.setContent(html);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  return {
    printedPageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0,
    pageLabels: await page.locator('footer .strong').allTextContents(),
    overflowingTexts: await page
      .locator('main, header, .cell, .box, p')
      .evaluateAll(elements =>
        elements
          .filter(
            element =>
              element.scrollWidth > element.clientWidth ||
              (element.tagName !== 'P' && element.scrollHeight > element.clientHeight),
          )
          .map(element => element.textContent?.slice(0, 80)),
      ),
  };
}
