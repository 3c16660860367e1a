import type { Page } from '@playwright/test';
import type { ImportFile } from '../support/import-files';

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

  /** A select or date field, whatever its value. */
  getPicker(label: string) {
    return this.page.getByRole('button', { name: `${label}: ` });
  }

  /** Prefers the button of an open dialog, which comes last in the document. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async selectOption(label: string, option: string) {
    await this.getPicker(label).last().click();
    await this.page.getByRole('radio', { name: option, exact: true }).last().click();
  }

  async choosePicture(name: string) {
    await this.pressButton(/^Picture/);
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async importFile(file: ImportFile) {
    await this.pressButton('Import');
    await this.chooseFile('Choose a file', file);
  }

  async chooseFile(buttonName: string, file: ImportFile) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async goBack() {
    await this.pressButton('Go back');
  }
}
