import { AppPage } from './app-page';

/** Summary, Reports, a shared report or Results. */
export class ChartsPage extends AppPage {
  getFigure(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  getColumnChart(name: string) {
    return this.page.getByRole('img', { name, exact: true });
  }

  getRankedBars(name: string) {
    return this.page.getByRole('list', { name, exact: true }).getByRole('listitem');
  }

  /** `rowIndex` 0 is the first row below the headings. */
  getTableCells(name: string, rowIndex: number) {
    const rows = this.page.getByRole('table', { name, exact: true }).getByRole('row');
    return rows.nth(rowIndex + 1).getByRole('cell');
  }

  async requestShareLink(name: string): Promise<void> {
    await this.pressButton('Share');
    await this.fillField('Who is it for?', name);
    await this.pressButton('Create link');
  }

  /** Leaves the dialog open, and returns the link's address below /app/. */
  async createShareLink(name: string): Promise<string> {
    await this.requestShareLink(name);
    const url = await this.getText(/\/app\/shared\//).innerText();
    return url.split('/app/')[1]!;
  }
}
