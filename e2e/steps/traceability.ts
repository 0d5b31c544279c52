import type { Phone } from '../support/Phone';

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
