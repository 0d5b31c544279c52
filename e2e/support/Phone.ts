import { join } from 'node:path';
import type { BrowserContext, Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/testLogins';

type Name = string | RegExp;

const PREVIEW_DIRECTORY = 'dev/dist';
const DOUBLE_TAP_DELAY_MS = 140;

/** Tests interrupt requests on purpose, and a sheet route listens to Android's back button. */
const EXPECTED_LOG_PATTERN = /^(Failed to load resource|BackHandler is not supported on web)/;

/** The app in one browser context. */
export class Phone {
  readonly consoleErrors: string[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', error => this.consoleErrors.push(String(error.stack)));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !EXPECTED_LOG_PATTERN.test(message.text())
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  static async openApp(context: BrowserContext, apiUrl: string, clockOffsetMs: number) {
    // The app's files come from disk, as on a phone, so it also restarts while offline.
    await context.route(`${apiUrl}/{index.html,assets/**}`, route =>
      route.fulfill({ path: join(PREVIEW_DIRECTORY, new URL(route.request().url()).pathname) }),
    );
    await context.addInitScript(
      settings => {
        if (location.origin === settings.apiUrl && !localStorage.getItem('apiUrl')) {
          Object.assign(localStorage, settings);
        }
      },
      { apiUrl, clockOffsetMs },
    );
    const phone = new Phone(await context.newPage());
    await phone.page.goto(`${apiUrl}/index.html`);
    return phone;
  }

  async submitSignIn(email: string, password = TEST_PASSWORD) {
    await this.fillField('Adresse e-mail', email);
    await this.fillField('Mot de passe', password);
    await this.pressButton('Se connecter');
  }

  async signIn(email: string, password?: string) {
    await this.submitSignIn(email, password);
    await this.page.getByRole('tab', { name: 'Accueil' }).waitFor();
  }

  /** A string matches the whole accessible name. Use a RegExp for a row, whose name is all of its text. */
  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Finds text on the visible screens, ignoring inactive tabs. */
  getText(text: Name) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  pressButton(name: Name) {
    return this.getButton(name).click();
  }

  /** Unlike dblclick, it lets the second tap press whatever has replaced the button. */
  async doubleTapButton(name: Name, position?: { x: number; y: number }) {
    await this.getButton(name).click({ position });
    await this.page.waitForTimeout(DOUBLE_TAP_DELAY_MS);
    await this.page.mouse.down();
    await this.page.mouse.up();
  }

  selectRadio(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  fillField(name: Name, text: string) {
    return this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  answerDialog(buttonName: string) {
    return this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  /** Sets a DateTimeField to value, `yyyy-MM-dd` or `HH:mm`. */
  async pickDateTime(label: string, value: string) {
    await this.pressButton(new RegExp(`^${label},`));
    await this.page.getByLabel('Sélecteur').fill(value);
    await this.answerDialog('Valider');
  }

  /** Scrolls the first occurrence of text to the top of the screen. */
  scrollToText(text: Name) {
    return this.getText(text)
      .first()
      .evaluate(element => element.scrollIntoView());
  }

  async waitUntilToastCloses(message: Name) {
    await this.getText(message).waitFor();
    await this.getText(message).waitFor({ state: 'hidden' });
  }

  /** Makes the server refuse every operation of this phone. */
  refuseOperations() {
    return this.page.route('**/ops', route =>
      route.fulfill({ status: 400, json: { errorCode: 'INVALID_INPUT' } }),
    );
  }

  setOnline(isOnline: boolean) {
    return this.page.context().setOffline(!isOnline);
  }

  restartApp() {
    return this.page.reload();
  }

  setClockOffset(clockOffsetMs: number) {
    return this.page.evaluate(
      offset => localStorage.setItem('clockOffsetMs', String(offset)),
      clockOffsetMs,
    );
  }

  enterForeground() {
    return this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}
