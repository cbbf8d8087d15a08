import {expect, type Locator, type Page} from '@playwright/test';
import type {PreviewSettings} from '../../dev/settings';
import {ConversationPage} from './ConversationPage';
import {readEntitlementRow} from './database';
import {LABELS} from './labels';
import {changePreviewSettings, launchApp, type PhoneState} from './launch';
import {observePlayback} from './playback';
import {PlansPage} from './PlansPage';

/** The app on the preview's phone page. */
export class Phone {
  installId = '';
  readonly plans: PlansPage;

  constructor(readonly page: Page) {
    this.plans = new PlansPage(page);
  }

  /** Installs the app with `state` and starts it. The clock runs, and `page.clock` can set it. */
  async launch(state?: PhoneState): Promise<void> {
    await observePlayback(this.page);
    await this.page.clock.install();
    this.installId = await launchApp(this.page, state);
  }

  async relaunch(): Promise<void> {
    await this.page.reload();
  }

  changePreviewSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return changePreviewSettings(this.page, changes);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', {name});
  }

  /** Ignores the screens below the current one, which stay in the document. */
  getText(text: string): Locator {
    return this.page.getByText(text).filter({visible: true});
  }

  async finishOnboarding(): Promise<void> {
    await this.getButton(LABELS.onboarding.next).click();
    await expect(
      this.page.getByText(LABELS.onboarding.speakTitle),
    ).toBeInViewport({ratio: 1});
    await this.getButton(LABELS.onboarding.next).click();
    await this.getButton(LABELS.onboarding.accept).click();
  }

  /** Opens a screen from Home. */
  async openScreen(screen: 'history' | 'myVoice' | 'plans' | 'settings') {
    await this.getButton(LABELS[screen].title).click();
  }

  /** Presses Start on Home. */
  async startConversation(): Promise<ConversationPage> {
    await this.getButton(LABELS.home.start).click();
    const {settings} = await this.readStorage();
    const conversation = new ConversationPage(
      this.page,
      JSON.parse(settings).data,
    );
    await expect(conversation.minutesCounter).toBeVisible();
    return conversation;
  }

  readStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({...localStorage}));
  }

  async readStorageKeys(prefix: string): Promise<string[]> {
    const keys = Object.keys(await this.readStorage());
    return keys.filter(key => key.startsWith(prefix));
  }

  /** Reads the row in PostgreSQL. */
  readEntitlementRow() {
    return readEntitlementRow(this.installId);
  }
}
