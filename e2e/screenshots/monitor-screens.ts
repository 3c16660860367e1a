/** The screens of docs/monitor-guide.md. */
import { HomePage } from '../pages/home-page';
import { MyRecordsPage } from '../pages/my-records-page';
import { NewRecordPage, recordLanding } from '../pages/new-record-page';
import { PinPage } from '../pages/pin-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { WelcomePage } from '../pages/welcome-page';
import type { Phone } from '../support/phone';
import { saveScreenshot } from './save-screenshot';

export async function captureMonitorScreens(phone: Phone, cardCode: string): Promise<void> {
  await captureEnrolment(phone, cardCode);
  await phone.setAirplaneMode(true);
  await captureLanding(phone);
  await captureSync(phone);
  await captureCorrections(phone);
  await captureUnusualValueAndParking(phone);
  await capturePin(phone);
}

async function captureEnrolment({ page }: Phone, cardCode: string): Promise<void> {
  const welcome = new WelcomePage(page);
  await saveScreenshot('welcome', welcome.getButton('I have a code'));
  await welcome.pressButton('I have a code');
  await welcome.fillField('Code', cardCode);
  await saveScreenshot('code', welcome.getButton('Join'));
  await welcome.pressButton('Join');
  await new SyncStatusPage(page).syncNow();
  await welcome.openTab('Home');
  await saveScreenshot('home', new HomePage(page).getTile('New record'));
}

async function captureLanding({ page }: Phone): Promise<void> {
  const newRecord = new NewRecordPage(page);
  await newRecord.openFromHome();
  await saveScreenshot('site', newRecord.getTile('Gazi'));
  await newRecord.chooseTiles('Gazi');
  await newRecord.nextButton.click();
  await saveScreenshot('position', newRecord.getText('Location found'));
  await newRecord.nextButton.click();
  await saveScreenshot('gear', newRecord.getTile('Handline'));
  await newRecord.answerTrip();
  await saveScreenshot('species', newRecord.getButton('Rabbitfish'));
  await newRecord.pressButton('Rabbitfish');
  await newRecord.tapNumbers(12);
  await newRecord.pressKeys('4.5');
  await saveScreenshot('weight', newRecord.numberInput);
  await newRecord.nextButton.click();
  await newRecord.pressButton('Skip');
  await newRecord.pressButton('Done');
  await saveScreenshot('save', newRecord.getButton('Save'));
  await newRecord.saveRecord();
}

async function captureSync(phone: Phone): Promise<void> {
  const myRecords = new MyRecordsPage(phone.page);
  await saveScreenshot('pending', myRecords.getText('Pending'));
  await phone.setAirplaneMode(false);
  await saveScreenshot('sent', myRecords.getText('Sent'));
  await myRecords.openTab('Sync');
  await saveScreenshot('sync', myRecords.getText('All records are sent'));
}

async function captureCorrections(phone: Phone): Promise<void> {
  const myRecords = new MyRecordsPage(phone.page);
  await phone.setAirplaneMode(true);
  await recordLanding(phone.page);
  const pendingRecord = await myRecords.openRecord('Pending');
  await saveScreenshot('edit', pendingRecord.getButton('Edit'));
  await pendingRecord.goBack();

  const sentRecord = await myRecords.openRecord('Sent');
  await sentRecord.pressButton('Report a mistake');
  await saveScreenshot('mistake', sentRecord.getButton('Send to admin'));
  await phone.page.keyboard.press('Escape');
  await sentRecord.goBack();
}

async function captureUnusualValueAndParking({ page }: Phone): Promise<void> {
  const newRecord = new NewRecordPage(page);
  await newRecord.openWeightStep();
  await newRecord.tapNumbers(45);
  await saveScreenshot('unusual', newRecord.getText('Are you sure?'));
  await newRecord.pressButton('No, change it');
  await newRecord.pressButton('Park');
  await saveScreenshot('parked', newRecord.parkedDrafts);
}

async function capturePin({ page }: Phone): Promise<void> {
  const pin = new PinPage(page);
  await pin.lockDevice();
  await saveScreenshot('pin', pin.getHeading('Choose a PIN'));
}

/** The monitor of `cardCode` must have records, since Results shows only their own sites. */
export async function captureResults({ page }: Phone, cardCode: string): Promise<void> {
  await new WelcomePage(page).joinWithCard(cardCode);
  const home = new HomePage(page);
  await home.openTile('Results');
  await saveScreenshot('results', home.getText('Catch for each fisher'));
}
