import { expect, test, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Locale } from '@/api/types';
import { joinQuantities } from '@/domain/typography/lineBreaks';
import { createI18n } from '@/i18n/createI18n';
import type { TabParams } from '@/navigation/routes';
import { createDevApi, type DevLogin } from '@dev/devApi';
import { PLAIN_TOKEN_KEY } from '@dev/fakes/tokenStorage';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../../artifacts/screenshots');
/** Longer than the longest animation. */
const ANIMATION_SETTLE_MS = 900;

/** One device with the app on it, and the steps that many tests take. */
export class Phone {
  readonly devApi: ReturnType<typeof createDevApi>;
  /** The app's text in this project's language. */
  readonly t: TFunction;
  readonly settings: { locale: Locale; region: string; timezone: string };
  email = `${randomUUID().slice(0, 8)}@example.com`;

  constructor(
    readonly page: Page,
    readonly apiUrl: string,
  ) {
    const { locale: languageTag = 'en-US', timezoneId = 'UTC' } = test.info().project.use;
    const [locale, region] = languageTag.split('-') as [Locale, string];
    this.settings = { locale, region, timezone: timezoneId };
    this.devApi = createDevApi(apiUrl);
    this.t = createI18n(locale).t;
  }

  /** Opens the app signed in, and returns an API client of the same account for arranging data. */
  async signIn(login: Partial<DevLogin> = {}): Promise<ApiClient> {
    this.email = login.email ?? this.email;
    const { token, account } = await this.devApi.createSession({
      ...this.settings,
      ...login,
      email: this.email,
    });
    await this.page.goto('/status');
    await this.page.evaluate((items) => Object.assign(localStorage, items), {
      [PLAIN_TOKEN_KEY]: token,
      'haru.v1.device.userId': account.id,
    });
    await this.launchApp();
    return createApiClient({ baseUrl: this.apiUrl, fetch, getToken: () => token });
  }

  /** A cold start. */
  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  /** Moves the server's and the app's clock, and resumes the app. */
  async setTime(instant: string): Promise<void> {
    await this.devApi.setClock(instant);
    await this.page.evaluate((now) => {
      haruServices.clock.setTime(now);
      document.dispatchEvent(new Event('visibilitychange'));
    }, instant);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  getButton(name: string | RegExp, scope: Locator | Page = this.page): Locator {
    return this.getControl('button', name, scope);
  }

  getControl(
    role: 'button' | 'radio',
    name: string | RegExp,
    scope: Locator | Page = this.page,
  ): Locator {
    const control = scope.getByRole(role, { name, exact: true });
    if (typeof name !== 'string') return control;
    // A name that derives from the control's text has that text's word joiners.
    return control.or(scope.getByRole(role, { name: joinQuantities(name), exact: true }));
  }

  /** Finds `text` as the app renders it, with word joiners inside Japanese quantities. */
  getText(text: string): Locator {
    return this.page.getByText(joinQuantities(text), { exact: true });
  }

  /** Matches the label with or without a total. */
  getSaveButton(): Locator {
    return this.getButton(new RegExp(`^${this.t('common.save')}( · |$)`));
  }

  getSheet(): Locator {
    return this.page.getByRole('dialog');
  }

  /** A card in Chat or Stats, by its title. */
  getCard(name: string | RegExp): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** The rows of Stats' entry list. */
  getEntryRows(): Locator {
    return this.page.getByRole('list', { name: this.t('stats.entries') }).getByRole('button');
  }

  /** A tappable tile, by the label that its name starts with. */
  getTile(label: string): Locator {
    return this.getButton(new RegExp(`^(${label}|${joinQuantities(label)}) `));
  }

  async openTab(name: keyof TabParams): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`) }).click();
  }

  async openQuickAdd(): Promise<void> {
    await this.getButton(this.t('quickAdd.title'), this.page.getByRole('tablist')).click();
  }

  async openPaywall(): Promise<void> {
    await this.openTab('Profile');
    await this.getButton(this.t('settings.title')).click();
    await this.getButton(new RegExp(this.t('paywall.subscription'))).click();
  }

  /** The composer's caption, if it shows `count`. */
  getRemainingMessages(count: number): Locator {
    return this.getText(this.t('chat.remainingUses', { count }));
  }

  async submitMessage(text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: this.t('chat.placeholder') }).fill(text);
    await this.getButton(this.t('chat.send')).click();
  }

  /** Submits a message and waits for the end of the answer's stream. */
  async sendMessage(text: string): Promise<void> {
    const response = this.page.waitForResponse(`${this.apiUrl}/chat`);
    await this.submitMessage(text);
    await response;
    await this.page.getByTestId('streaming-answer').waitFor({ state: 'detached' });
  }

  /** Stores `text` as if the model had answered it with `operations`, and waits until it shows. */
  async arrangeExchange(text: string, ...operations: object[]): Promise<void> {
    const token = await this.page.evaluate((key) => localStorage.getItem(key), PLAIN_TOKEN_KEY);
    await this.page.request.post(`${this.apiUrl}/dev/exchanges`, {
      headers: { Authorization: `Bearer ${token}` },
      data: { text, answer: { operations, reply: '', suggestions: [] } },
      failOnStatusCode: true,
    });
    await expect(this.getText(text)).toBeAttached();
  }

  /** Writes artifacts/screenshots/<variant>/<name>.png. */
  async captureScreen(name: string): Promise<void> {
    const variant = test.info().project.name.replace('screenshots-', '');
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
  }
}
