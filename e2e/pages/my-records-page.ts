import { expect } from '@playwright/test';
import { AppPage } from './app-page';

type StatusLabel = 'Pending' | 'Uploading' | 'Sent' | 'Rejected';

export class MyRecordsPage extends AppPage {
  readonly rows = this.page.getByTestId('record-row').filter({ visible: true });

  getTally(period: 'Today' | 'This month') {
    return this.page.getByTestId('tally').filter({ hasText: period });
  }

  async waitForStatus(status: StatusLabel, recordCount = 1) {
    const statusTag = this.page.getByText(status, { exact: true });
    await expect(this.rows.filter({ has: statusTag })).toHaveCount(recordCount);
  }

  /** Opens the only record, or the one whose row holds `text`. */
  async openRecord(text = '') {
    await this.openTab('Records');
    await this.rows.filter({ hasText: text }).click();
    return new RecordDetailPage(this.page);
  }
}

class RecordDetailPage extends AppPage {
  readonly lines = this.page.getByTestId('catch-line');

  async deleteRecord() {
    await this.pressButton('Delete');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }

  async reportMistake(details: string) {
    await this.pressButton('Report a mistake');
    await this.fillField('What should it say?', details);
    await this.pressButton('Send to admin');
  }
}
