import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { TEST_PASSWORD, type MemberSession } from '@catch/dev/testing/api-session';
import { LANGUAGE_NAMES, type Language } from '@catch/domain/languages';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { AppPage } from '../pages/app-page';
import { HomePage } from '../pages/home-page';
import { SettingsPage } from '../pages/settings-page';
import { APP_SOURCE_DIRECTORY } from '../support/directories';
import { expectAccessibleScreen, expectWholeScreen } from '../support/screen-checks';

const SCROLL_TIMEOUT_MS = 25_000;

/**
 * Keyed by route name. A visit opens its route and checks it, with its main dialogs. Visits run in
 * the order of their keys, and each starts on the screen where the previous one ended.
 */
export type RouteVisits = Record<string, (walk: ScreenWalk, t: TFunction) => Promise<void>>;

interface WalkOptions {
  /** The language that the app starts in. */
  language: Language;
  /** Whether to check dialogs and file previews, besides each route's own screen. */
  includesDetails: boolean;
}

/** Drives the app in any language, and checks the layout and accessibility of what it shows. */
export class ScreenWalk extends AppPage {
  readonly admin: MemberSession;
  readonly dialog = this.page.getByRole('dialog').last();
  private readonly includesDetails: boolean;
  private t: TFunction;

  constructor(page: Page, admin: MemberSession, { language, includesDetails }: WalkOptions) {
    super(page);
    this.admin = admin;
    this.includesDetails = includesDetails;
    this.t = createTranslator(language);
  }

  async visitRoutes(visits: RouteVisits) {
    for (const [routeName, visitRoute] of Object.entries(visits)) {
      await test.step(routeName, () => visitRoute(this, this.t));
    }
  }

  /** Checks the screen once `expectedElement` is in view and nothing is loading. */
  async checkScreen(expectedElement: Locator) {
    // Retried, because a virtualised list may remount the element during the scroll.
    await expect(() => expectedElement.first().scrollIntoViewIfNeeded()).toPass({
      timeout: SCROLL_TIMEOUT_MS,
    });
    const spinners = this.page.getByLabel(this.t('common.loading'), { exact: true });
    await expect(spinners.filter({ visible: true })).toHaveCount(0);
    await expectWholeScreen(this.page);
    await expectAccessibleScreen(this.page);
  }

  /** Runs `check` if this walk includes details. It must end on the route where it starts. */
  async checkDetails(check: () => Promise<void>) {
    if (this.includesDetails) await check();
  }

  /** Opens the dialog titled `title` with `opener`, checks it and closes it. */
  async checkDialog(title: string, opener = this.getButton(title)) {
    await this.checkDetails(async () => {
      const dialog = this.page.getByRole('dialog', { name: title, exact: true });
      await opener.first().click();
      await this.checkScreen(dialog);
      await this.pressButton(this.t('common.close'));
      await expect(dialog).toBeHidden();
    });
  }

  override async goBack() {
    await this.pressButton(this.t('common.goBack'));
  }

  /** A row or tile, whose accessible name also includes its captions. */
  getRow(title: string) {
    return this.page.getByRole('button').filter({ has: this.getText(title) });
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async signIn() {
    await this.fillField(this.t('account.email'), this.admin.member.email!);
    await this.fillField(this.t('account.password'), TEST_PASSWORD);
    await this.pressButton(this.t('account.signIn'));
    await new HomePage(this.page).waitUntilShown();
  }

  /** Starts at any tab, and ends at Home. */
  async changeLanguage(language: Language) {
    await new SettingsPage(this.page).chooseLanguage(LANGUAGE_NAMES[language]);
    this.t = createTranslator(language);
  }
}

/** Reads the JSON files, because Node cannot load the app's imports of them without a bundler. */
function createTranslator(language: Language): TFunction {
  const directory = join(APP_SOURCE_DIRECTORY, 'locales', language);
  const areas = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    ]);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(areas) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
