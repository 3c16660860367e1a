import { AppPage } from './app-page';

export class SettingsPage extends AppPage {
  /** Works in any language, and ends at Home. */
  async chooseLanguage(languageName: string) {
    await this.page.getByRole('tab').last().click();
    await this.page.getByRole('radio', { name: languageName }).click();
    await this.page.getByRole('radio', { name: languageName, checked: true }).waitFor();
    await this.page.getByRole('tab').first().click();
  }

  async signOut() {
    await this.openTab('Settings');
    await this.pressButton('Sign out');
  }
}
