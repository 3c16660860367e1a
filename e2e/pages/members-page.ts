import { expect } from '@playwright/test';
import { AppPage } from './app-page';
import { HomePage } from './home-page';

export class MembersPage extends AppPage {
  readonly rows = this.page.getByTestId('member-row').filter({ visible: true });
  readonly cards = this.page.getByTestId('member-card').filter({ visible: true });
  readonly details = this.page.getByTestId('member-details');
  readonly activityRows = this.page.getByTestId('activity-row');

  async openFromHome() {
    await new HomePage(this.page).openTile('Members');
  }

  async openMember(name: string) {
    await this.rows.filter({ hasText: name }).click();
    await expect(this.details).toBeVisible();
  }

  async submitNames(names: string[]) {
    await this.pressButton('Add monitors');
    await this.fillField('Names', names.join('\n'));
    await this.pressButton('Make cards');
  }

  async readCardCode(name: string): Promise<string> {
    return this.cards.filter({ hasText: name }).getByTestId('card-code').innerText();
  }

  async submitInvitation(email: string) {
    await this.pressButton('Invite by email');
    await this.fillField('Email', email);
    await this.pressButton('Send invitation');
  }

  async confirmAction(label: string) {
    const dialog = this.page.getByRole('dialog');
    await this.pressButton(label);
    await dialog.getByRole('button', { name: label, exact: true }).click();
  }
}
