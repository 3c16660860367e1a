import type { Page } from '@playwright/test';

type TabName = 'Home' | 'Records' | 'Sync' | 'Settings';

/** What a user can do on any screen. */
export class AppPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Screens beneath the current one stay in the document, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Prefers the button of an open dialog, which comes last in the document. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async selectOption(label: string, option: string) {
    await this.page
      .getByRole('button', { name: `${label}: ` })
      .last()
      .click();
    await this.page.getByRole('radio', { name: option, exact: true }).last().click();
  }

  async choosePicture(name: string) {
    await this.pressButton(/^Picture/);
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async importFile(name: string, buffer: Buffer) {
    await this.pressButton('Import');
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton('Choose a file'),
    ]);
    await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack() {
    await this.pressButton('Go back');
  }
}
