import { expect } from '@playwright/test';
import { AppPage } from './app-page';
import { HomePage } from './home-page';

/** The Sites and Species screens. */
export class CataloguePage extends AppPage {
  async openList(name: 'Sites' | 'Species') {
    await new HomePage(this.page).openAdminScreen(name);
  }

  getRow(name: string) {
    return this.getButton(new RegExp(`^${name}`)).first();
  }

  getPreviewCell(text: string) {
    return this.page.getByRole('cell', { name: text, exact: true });
  }

  async openRow(name: string) {
    await this.fillField('Search', name);
    await this.getRow(name).click();
  }

  async submitDialog(buttonName: 'Save' | 'Retire' | 'Restore') {
    await this.pressButton(buttonName);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async storePreview() {
    await this.pressButton(/^Import \d+ rows?$/);
    await this.pressButton('Done');
  }
}
