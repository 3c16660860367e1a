import { NewRecordPage } from '../pages/new-record-page';
import type { RouteVisits } from './screen-walk';

/** Start at Home and end at Settings. They need the Madagascar preset, in Malagasy. */
export const MONITOR_VISITS: RouteVisits = {
  async Home(walk) {
    await walk.checkScreen(walk.getHeading(walk.admin.organisation.name));
  },

  /** Records a gleaner's landing, and checks each kind of step. */
  async NewRecord(walk) {
    const newRecord = new NewRecordPage(walk.page);
    const pressButtons = (...names: string[]) =>
      newRecord.pressEnterOn(...names.map((name) => newRecord.getButton(name)));
    const chooseTiles = (...names: string[]) =>
      newRecord.pressEnterOn(...names.map((name) => newRecord.getTile(name)));

    await pressButtons('Firaketana vaovao');
    await walk.checkScreen(newRecord.getTile('Andavadoaka'));
    await chooseTiles('Andavadoaka');
    await walk.checkScreen(walk.getButton('Manaraka'));
    await pressButtons('Manaraka');
    await walk.checkScreen(newRecord.gpsStatus);
    await pressButtons('Manaraka');
    await chooseTiles('Voloso', 'An-tongotra');
    await walk.checkScreen(newRecord.getTile('Ambony riaky'));
    await chooseTiles('Ambony riaky');
    await walk.checkScreen(newRecord.getTile('1'));
    await chooseTiles('1');
    await pressButtons('Dingano', 'Orita');
    await newRecord.typeNumbers(1, 6000);
    await walk.checkScreen(walk.page.getByRole('alert'));
    await newRecord.typeNumbers(45);
    await walk.checkDetails(() => walk.checkScreen(walk.dialog));
    await pressButtons('Eny, marina', 'Dingano');
    await walk.checkScreen(walk.getButton('Refeso'));
    await pressButtons('Refeso');
    await newRecord.typeNumbers(15);
    await walk.checkScreen(walk.getButton('Manaraka'));
    await pressButtons('Manaraka', 'Vita');
    await walk.checkScreen(walk.getButton('Tehirizo'));
    await pressButtons('Tehirizo');
  },

  async MyRecords(walk, t) {
    await walk.checkScreen(walk.getRow(t('records.status.sent')));
  },

  async RecordDetail(walk, t) {
    await walk.getRow(t('records.status.sent')).click();
    await walk.checkScreen(walk.getByTestId('catch-line'));
    await walk.checkDialog(
      t('records.report.question'),
      walk.getButton(t('records.report.action')),
    );
    await walk.goBack();
  },

  async SyncStatus(walk, t) {
    await walk.openTab(t('home.tabs.SyncStatus'));
    await walk.checkScreen(walk.getText(t('sync.allSent')));
  },

  async Settings(walk, t) {
    await walk.openTab(t('home.tabs.Settings'));
    await walk.checkScreen(walk.getHeading(t('settings.title')));
  },
};
