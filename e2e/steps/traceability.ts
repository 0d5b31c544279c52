import { drawLabelJpeg } from '../../dev/demo/labelImages';
import type { Phone } from '../support/Phone';

const CAMERA_PHOTO_WIDTH = 2400;

/** Presses a button that opens the camera or the gallery, and answers with buffer. */
export async function takePhoto(phone: Phone, buttonName: string, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Starts from the label list, and does not submit. */
export async function fillNewLabel(phone: Phone, product: string) {
  await takePhoto(
    phone,
    'Nouvelle étiquette',
    await drawLabelJpeg(product, [], CAMERA_PHOTO_WIDTH),
  );
  await phone.getText('Photo ajoutée').waitFor();
  await phone.fillField('Produit', product);
  await phone.selectRadio('J+2');
}

/** Starts from any tab. */
export async function openModule(phone: Phone, name: 'Réceptions' | 'Fournisseurs' | 'Étiquettes') {
  await phone.openTab('Plus');
  await phone.pressButton(new RegExp(`^${name}`));
}
