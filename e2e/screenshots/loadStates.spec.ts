import remove from 'lodash/remove';
import { openEquipmentHistory } from '../steps/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const READ_ERROR_MESSAGE = 'I/O error';

interface HistoryScreen {
  tab: string;
  section?: string;
  /** Pressed in turn. The last one opens the screen. */
  buttonNames: (string | RegExp)[];
  /** Selected once the screen is open. */
  segment?: RegExp;
}

/** The screens that read stored history. The others show rows that are already in memory. */
const HISTORY_SCREENS: Record<string, HistoryScreen> = {
  'equipment-history': { tab: 'Températures', buttonNames: [/^Saladette,/, 'Historique'] },
  'temperature-log': { tab: 'Températures', buttonNames: ['Journal des relevés'] },
  'temperature-day': { tab: 'Accueil', buttonNames: [/^\d+\srelevés$/] },
  'cooling-history': {
    tab: 'Températures',
    section: 'Refroidissement',
    buttonNames: ['Voir tous les refroidissements'],
  },
  fryer: { tab: 'Huiles', buttonNames: [/^Friteuse frites/] },
  'oil-history': { tab: 'Huiles', buttonNames: ['Historique des huiles'] },
  'cleaning-history': { tab: 'Nettoyage', buttonNames: ['Historique du nettoyage'] },
  'cleaning-day': {
    tab: 'Nettoyage',
    buttonNames: ['Historique du nettoyage', /^jeudi 7 janvier/],
  },
  'cleaning-task': { tab: 'Nettoyage', buttonNames: ['Plan de nettoyage', /^Four/] },
  anomalies: { tab: 'Plus', buttonNames: [/^Anomalies/], segment: /^Clôturées/ },
  'audit-log': { tab: 'Plus', buttonNames: [/^Journal des modifications/] },
  summary: { tab: 'Plus', buttonNames: [/^Bilan/] },
  'inspection-file': { tab: 'Accueil', buttonNames: [/^Dossier d’inspection/] },
  receptions: { tab: 'Plus', buttonNames: [/^Réceptions/] },
  supplier: { tab: 'Plus', buttonNames: [/^Fournisseurs/, /Boucherie Martin/] },
  labels: { tab: 'Plus', buttonNames: [/^Étiquettes/] },
  lot: { tab: 'Plus', buttonNames: [/^Étiquettes/, /Produit le/, /^Lot\s/] },
};

/** Each function runs in the page, and breaks the IndexedDB reads behind the preview's storage. */
const READ_FAULTS = {
  loading: () => Object.assign(IDBObjectStore.prototype, { get: () => new Promise(() => {}) }),
  error: (message: string) =>
    Object.assign(IDBObjectStore.prototype, { get: () => Promise.reject(new Error(message)) }),
};

/** Gives the audit log a stored entry. */
async function deleteReading(phone: Phone) {
  await openEquipmentHistory(phone, 'Saladette');
  await phone
    .getButton(/^\d,\d\s°C/)
    .first()
    .click();
  await phone.pressButton('Supprimer');
  await phone.pressButton('Erreur de saisie');
  await phone.pressButton('Retour');
  await phone.openTab('Accueil');
  await phone.getButton('À jour').waitFor();
}

async function openWithFault(phone: Phone, screen: HistoryScreen, state: string) {
  await phone.restartApp();
  await phone.openTab(screen.tab);
  if (screen.section) {
    await phone.selectRadio(screen.section);
  }
  const buttons = screen.buttonNames.map(name => phone.getButton(name).first());
  const lastButton = buttons.pop();
  for (const button of buttons) {
    await button.click();
  }
  await lastButton.waitFor();
  await phone.page.evaluateHandle(READ_FAULTS[state], READ_ERROR_MESSAGE);
  await lastButton.click();
  if (screen.segment) {
    await phone.selectRadio(screen.segment);
  }
}

for (const state of Object.keys(READ_FAULTS)) {
  test(`each history screen in its ${state} state`, async ({ environment }) => {
    const phone = await environment.openDemoKitchen({ dayCount: 20, imageCount: 8 });
    await deleteReading(phone);
    // Online, a read error would make the phone download its rows again.
    await phone.setOnline(false);

    for (const [name, screen] of Object.entries(HISTORY_SCREENS)) {
      await openWithFault(phone, screen, state);
      await captureScreen(phone, `load-${name}-${state}`);
    }

    // The preview logs crash reports, and the fixture fails on any log that remains.
    remove(phone.consoleErrors, message => message.includes(READ_ERROR_MESSAGE));
  });
}
