import { FormEditorPage } from '../pages/form-editor-page';
import { NewRecordPage } from '../pages/new-record-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { expect, test } from '../support/fixtures';

test('8. Config update', async ({ openAdminPhone, openMonitorPhone }) => {
  const [adminPhone, monitorPhone] = await Promise.all([openAdminPhone(), openMonitorPhone()]);
  const syncStatus = new SyncStatusPage(monitorPhone.page);
  await syncStatus.openTab('Sync');
  await expect(syncStatus.getText('v1')).toBeVisible();

  await test.step('Start: an admin publishes config v2 with a new field', async () => {
    const editor = new FormEditorPage(adminPhone.page);
    await editor.openFromManage();
    await editor.addQuestion('Ice', 'Yes or no');
    await editor.fillField('Question (English)', 'Did they carry ice?');
    await editor.closeQuestion();
    await editor.publishVersion(2);
  });

  await test.step('Action: the monitor syncs', () => syncStatus.syncNow());

  await test.step('Expected: Sync status shows v2, and a new record includes the field', async () => {
    await expect(syncStatus.getText('v2')).toBeVisible();
    const newRecord = new NewRecordPage(monitorPhone.page);
    await newRecord.startRecord();
    await newRecord.answerTrip();
    await expect(newRecord.prompt).toHaveText('Did they carry ice?');
  });
});
