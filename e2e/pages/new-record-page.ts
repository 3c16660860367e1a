import { expect, type Locator, type Page } from '@playwright/test';
import { AppPage } from './app-page';
import { HomePage } from './home-page';

/** Answers to the Kenya preset's form, as the screens name them. A number left out is skipped. */
export interface Landing {
  site?: string;
  gear?: string;
  fishers?: number;
  /** Empty for a trip that caught nothing. */
  lines?: { species: string; count?: number; weight?: number; price?: number }[];
}

const DEFAULT_LINES = [{ species: 'Rabbitfish', count: 12, weight: 4.5 }];

export class NewRecordPage extends AppPage {
  readonly prompt = this.getStepElement('prompt');
  readonly numberInput = this.getStepElement('number-input');
  readonly gpsStatus = this.getStepElement('gps-status');
  readonly parkedDrafts = this.page.getByTestId('parked-draft');
  readonly nextButton = this.getButton('Next');
  /** Found by position, so it works in any language. */
  readonly backButton = this.page.getByRole('button').nth(-2);

  /** The pages of other steps are in the document too, hidden. */
  private getStepElement(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async openFromHome() {
    await new HomePage(this.page).openTile('New record');
  }

  /** Opens New record and passes the site, time and GPS steps. It suits any form. */
  async startRecord(site = 'Gazi') {
    await this.openFromHome();
    await this.pressEnterOn(this.getTile(site), this.nextButton, this.nextButton);
  }

  /** For set-up steps: a hardware keyboard need not wait for the double-tap guard. */
  async pressEnterOn(...controls: Locator[]) {
    for (const control of controls) await control.press('Enter');
  }

  async passFixedSteps(site = 'Gazi') {
    await this.chooseTiles(site);
    await this.nextButton.click();
    await this.nextButton.click();
  }

  getTile(name: string) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  /** Answers consecutive single-choice questions. */
  async chooseTiles(...names: string[]) {
    for (const name of names) await this.getTile(name).click();
  }

  async pressKeys(keys: string) {
    for (const key of keys) await this.pressButton(/\d/.test(key) ? key : 'Decimal mark');
  }

  /** Answers consecutive number questions on the keypad. */
  async tapNumbers(...values: number[]) {
    for (const value of values) {
      await this.pressKeys(String(value));
      await this.nextButton.click();
    }
  }

  /** Answers consecutive number questions on a hardware keyboard. `undefined` skips one. */
  async typeNumbers(...values: (number | undefined)[]) {
    for (const value of values) {
      await this.numberInput.fill(String(value ?? ''));
      await this.numberInput.press('Enter');
    }
  }

  async searchTiles(query: string) {
    await this.pressButton('Search');
    await this.fillField('Search', query);
  }

  /** A row of the review, or of a line's page. */
  getAnswerRow(label: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(label, { exact: true }) });
  }

  /** Answers the Kenya preset's trip questions, and ends at the species grid. */
  async answerTrip({ gear = 'Handline', fishers = 2 }: Landing = {}) {
    const names = [gear, 'Dhow', 'Seagrass', String(fishers)];
    await this.pressEnterOn(...names.map((name) => this.getTile(name)));
    await this.typeNumbers(undefined);
  }

  /** Answers the Kenya preset's catch questions, and finishes the catch. */
  async answerCatch({ lines = DEFAULT_LINES }: Landing = {}) {
    for (const { species, count, weight, price } of lines) {
      await this.pressButton(species);
      await this.typeNumbers(count, weight, price);
    }
    await this.pressButton(lines.length > 0 ? 'Done' : 'Caught nothing');
  }

  /** Goes from any tab to the review of a landing on the Kenya preset's form. */
  async enterLanding(landing: Landing = {}) {
    await this.startRecord(landing.site);
    await this.answerTrip(landing);
    await this.answerCatch(landing);
  }

  /** Goes from any tab to the weight of one octopus, on the Kenya preset's form. */
  async openWeightStep() {
    await this.startRecord();
    await this.answerTrip();
    await this.pressButton('Octopus');
    await this.typeNumbers(1);
  }

  /** Resumes the only parked record, or the one whose row on Home holds `text`. */
  async resumeDraft(text = '') {
    await this.parkedDrafts.filter({ hasText: text }).click();
  }

  async saveRecord() {
    await this.pressButton('Save');
    await expect(this.getHeading('My records')).toBeVisible();
  }
}

/** Records and saves a landing on the Kenya preset's form, from any tab. Ends at My records. */
export async function recordLanding(page: Page, landing: Landing = {}) {
  const newRecord = new NewRecordPage(page);
  await newRecord.enterLanding(landing);
  await newRecord.saveRecord();
}
