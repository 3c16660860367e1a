/** The screens of docs/admin-guide.md. */
import { DEMO_ADMIN } from '@catch/dev/demo/seed-demo';
import { ChartsPage } from '../pages/charts-page';
import { FormEditorPage } from '../pages/form-editor-page';
import { MembersPage } from '../pages/members-page';
import { ReviewPage } from '../pages/review-page';
import { WelcomePage } from '../pages/welcome-page';
import type { Phone } from '../support/phone';
import { saveScreenshot } from './save-screenshot';

export async function captureAdminScreens(laptop: Phone): Promise<void> {
  const { page } = laptop;
  await new WelcomePage(page).signIn(DEMO_ADMIN.email, DEMO_ADMIN.password);

  const members = new MembersPage(page);
  await members.openFromHome();
  await members.submitNames(['Halima', 'Omari', 'Zawadi']);
  await saveScreenshot('cards', members.cards);

  const editor = new FormEditorPage(page);
  await laptop.openPath('form?question=gear');
  await saveScreenshot('form-editor', editor.getRow('Handline'));

  await laptop.openPath('review');
  await saveScreenshot('review', new ReviewPage(page).getQueueCard('Possible duplicate'));

  await laptop.openPath('reports');
  await saveScreenshot('reports', new ChartsPage(page).getFigure('Recorded catch'));
}
