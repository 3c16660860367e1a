import { createField } from '@catch/dev/testing/entry-forms';
import { NewRecordPage } from '../pages/new-record-page';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/phone';

test('a long prompt and an error leave every key in view', async ({ admin, openMonitorPhone }) => {
  const prompts = {
    en: 'How long were they away, from leaving the beach to landing? '.repeat(3).trim(),
  };
  await admin.fetchBody('POST', '/config', { fields: [createField('hours', { prompts })] });
  const { page } = await openMonitorPhone({ viewport: VIEWPORTS.smallPhone, textScale: 2 });
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord();

  await newRecord.numberInput.fill('6000');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  for (const name of ['1', '0', 'Decimal mark', 'Erase', 'Next']) {
    await expect(newRecord.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});
