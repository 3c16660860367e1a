import { expect } from '@playwright/test';
import { AppPage } from './app-page';
import { HomePage } from './home-page';

export class FormEditorPage extends AppPage {
  readonly dialog = this.page.getByRole('dialog').last();

  async openFromManage() {
    await new HomePage(this.page).openAdminScreen('Form');
    await expect(this.getButton('Add question')).toBeVisible();
  }

  /** A row of the list of questions, or of choices. */
  getRow(name: string) {
    return this.page
      .getByTestId('form-item')
      .filter({ visible: true, has: this.page.getByText(name, { exact: true }) });
  }

  getGroup(name: string) {
    return this.page.getByRole('group', { name });
  }

  async openQuestion(name: string) {
    await this.getRow(name).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  /** Returns to the list, unless the layout shows it beside the question. */
  async closeQuestion() {
    if (await this.getHeading('Edit question').isVisible()) await this.goBack();
  }

  /** Ends in the new question's settings. */
  async addQuestion(name: string, type: string, level?: string) {
    await this.pressButton('Add question');
    await this.dialog.getByLabel('Name (English)').fill(name);
    await this.selectOption('Kind of answer', type);
    if (level) await this.selectOption('How often', level);
    await this.pressButton('Add');
    await expect(this.getHeading(name)).toBeVisible();
  }

  async addChoices(...names: string[]) {
    for (const name of names) {
      await this.fillField('New choice (English)', name);
      await this.page.keyboard.press('Enter');
    }
  }

  async toggleCheckboxes(...names: string[]) {
    for (const name of names) await this.page.getByRole('checkbox', { name, exact: true }).click();
  }

  /** Retires the question or choice that is open. */
  async retireItem() {
    await this.pressButton('Retire');
    await expect(this.getButton('Cancel')).toBeVisible();
    await this.pressButton('Retire');
  }

  async restoreItem(list: 'Retired questions' | 'Retired choices', name: string) {
    await this.pressButton(list);
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  async openPreview(language: string) {
    await this.pressButton('Preview');
    await this.pressButton(language);
  }

  async publishVersion(version: number) {
    await this.pressButton('Publish');
    await this.confirmPublication(version);
  }

  async confirmPublication(version: number) {
    await this.pressButton(`Publish version ${version}`);
    await expect(this.getHeading(`Version ${version} is published`)).toBeVisible();
    await this.pressButton('Done');
  }
}
