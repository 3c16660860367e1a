import { expect } from '@playwright/test';
import { AppPage } from './app-page';

export class HomePage extends AppPage {
  readonly pendingBadge = this.page.getByTestId('pending-badge');

  async waitUntilShown() {
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  getTile(name: string) {
    return this.getButton(new RegExp(`^${name}`));
  }

  async openTile(name: string) {
    await this.openTab('Home');
    await this.getTile(name).click();
  }

  async openAdminScreen(name: string) {
    await this.openTile('Manage');
    await this.getTile(name).click();
  }
}
