import { readFile } from 'node:fs/promises';
import { AppPage } from './app-page';
import { HomePage } from './home-page';

export class DataOutPage extends AppPage {
  async openScreen() {
    await new HomePage(this.page).openAdminScreen('Data out');
  }

  async typeDate(label: 'From' | 'To', date: string) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.fillField('Type a date', date);
  }

  async downloadFile() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton('Download'),
    ]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async createKey(name: string) {
    await this.pressButton('New key');
    await this.fillField('Name', name);
    await this.pressButton('Make key');
    await this.getButton('Done').waitFor();
  }

  /** Returns the clipboard's text. */
  async copyAddress(name: string) {
    await this.pressButton(`Copy ${name}`);
    await this.getButton('Copied').waitFor();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async revokeKey(name: string) {
    await this.pressButton(`Revoke ${name}`);
    await this.pressButton('Revoke');
  }
}
