import { expect } from '@playwright/test';
import { AppPage } from './app-page';

/** The admin's Records, Record, Review and Team screens. */
export class ReviewPage extends AppPage {
  getRecordRows() {
    return this.page.getByTestId('admin-record-row').filter({ visible: true });
  }

  getQueueCard(text: string) {
    return this.page.getByTestId('review-card').filter({ hasText: text, visible: true });
  }

  /** Opens a screen of Manage, from Home. */
  async openFromManage(title: 'Records' | 'Review' | 'Team') {
    await this.pressButton(/^Manage/);
    await this.pressButton(new RegExp(`^${title}`));
    await expect(this.getHeading(title)).toBeVisible();
  }

  /** Completes the open dialog that asks for a reason. */
  async submitReason(buttonName: string, reason: string) {
    await this.fillField('Reason', reason);
    await this.pressButton(buttonName);
  }

  /** Corrects the last line's weight, from the Record screen. */
  async startWeightCorrection(weight: string) {
    await this.pressButton('Correct');
    await this.fillField('Weight (kg)', weight);
  }

  async saveCorrection(reason: string) {
    await this.pressButton('Save');
    await this.submitReason('Save correction', reason);
  }
}
