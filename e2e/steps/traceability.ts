import type { Browser } from '@playwright/test';
import type { Phone } from '../support/Phone';

/** Returns a 2400×1800 JPEG of a label that shows title and lines. */
export async function drawLabelJpeg(browser: Browser, title: string, lines: string[] = []) {
  const page = await browser.newPage({
    viewport: { width: 800, height: 600 },
    deviceScaleFactor: 3,
  });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: linear-gradient(130deg, #c3c8cb, #838b90)">
      <div style="width: 560px; padding: 8px 36px 32px; border-radius: 16px; background: white; font: 28px sans-serif; rotate: -2deg">
        <h2>${title}</h2>
        <p>${lines.join('<br>')}</p>
        <div style="height: 80px; background: repeating-linear-gradient(90deg, black 0 3px, white 0 7px, black 0 15px, white 0 19px)"></div>
      </div>
    </body>`);
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return jpeg;
}

/** Presses a button that opens the camera or the gallery, and answers with buffer. */
export async function takePhoto(phone: Phone, buttonName: string, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Starts from any tab. */
export async function openModule(phone: Phone, name: 'Réceptions' | 'Fournisseurs' | 'Étiquettes') {
  await phone.openTab('Plus');
  await phone.pressButton(new RegExp(`^${name}`));
}
