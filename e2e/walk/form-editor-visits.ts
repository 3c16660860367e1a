import { LANGUAGE_NAMES } from '@catch/domain/languages';
import { XLSFORM } from '../support/import-files';
import type { RouteVisits } from './screen-walk';

/** Start and end at Manage. */
export const FORM_EDITOR_VISITS: RouteVisits = {
  async FormEditor(walk, t) {
    await walk.getRow(t('manage.titles.FormEditor')).click();
    await walk.checkDialog(t('editor.add.title'));
    await walk.getText(t('editor.list.fixedSteps')).scrollIntoViewIfNeeded();
    await walk.checkScreen(walk.getRow('Gear'));
  },

  /** A tablet shows the question beside the list, with no Done button. */
  async FormQuestion(walk, t) {
    await walk.getRow('Gear').first().click();
    await walk.checkScreen(walk.getRow('Speargun'));
    await walk.checkDialog(t('editor.condition.rule'), walk.getButton(t('editor.condition.add')));
    await walk.checkDialog('Speargun', walk.getRow('Speargun'));
    await walk.page.getByRole('checkbox', { name: t('editor.question.required') }).click();
    const doneButton = walk.getButton(t('editor.done'));
    if (await doneButton.isVisible()) await doneButton.click();
  },

  async FormPublish(walk, t) {
    await walk.pressButton(t('editor.publish.title'));
    await walk.checkScreen(walk.getText(t('editor.publish.ownChanges')));
    await walk.goBack();
  },

  async FormPreview(walk, t) {
    await walk.pressButton(t('editor.preview.title'));
    await walk.pressButton(LANGUAGE_NAMES.en);
    await walk.checkScreen(walk.getByTestId('prompt'));
    await walk.pressButton('Close');
  },

  async FormImport(walk, t) {
    await walk.pressButton(t('editor.import.open'));
    await walk.checkScreen(walk.getHeading(t('editor.import.introTitle')));
    await walk.checkDetails(async () => {
      await walk.chooseFile(t('editor.import.pickFile'), XLSFORM);
      await walk.checkScreen(walk.getText(t('editor.import.mappingTitle')));
      await walk.pressButton(t('editor.import.confirmMapping'));
      await walk.checkScreen(walk.getButton(t('editor.import.confirm')));
      await walk.goBack();
      await walk.goBack();
    });
    await walk.goBack();
    await walk.goBack();
  },
};
