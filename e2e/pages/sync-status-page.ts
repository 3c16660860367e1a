import { expect } from '@playwright/test';
import { AppPage } from './app-page';

export class SyncStatusPage extends AppPage {
  /** Opens Sync status, presses Sync now, and waits for the sync to end. */
  async syncNow() {
    await this.openTab('Sync');
    await this.pressButton('Sync now');
    await expect(this.getButton('Sync now')).toBeEnabled();
  }
}
