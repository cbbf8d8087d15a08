import {expect, type Locator, type Page} from '@playwright/test';
import type {Schemas} from '../../app/types/api';
import type {Side} from '../../app/types/conversation';
import {waitForSheet} from './geometry';
import {
  LABELS,
  readConversationLabels,
  type ConversationLabels,
} from './labels';

type Spoken<Response> = Response & {audioUrl: string};
export type TurnResponse = Spoken<Schemas['TranslatedTurn']>;
export type TranslationResponse = Spoken<Schemas['TranslationResponse']>;

/** One person's half of the Conversation screen. */
export class Half {
  readonly root: Locator;
  readonly labels: ConversationLabels;
  readonly speakButton: Locator;
  readonly turns: Locator;
  readonly speedSlider: Locator;
  readonly textOnlySwitch: Locator;
  readonly voiceChip: Locator;
  readonly consentSheet: Locator;
  readonly retryButton: Locator;

  constructor(
    private readonly page: Page,
    side: Side,
    languageCode: string,
  ) {
    this.labels = readConversationLabels(languageCode);
    const {controls, turn} = this.labels;
    this.root = page.getByTestId(`half-${side}`);
    this.speakButton = page.getByTestId(`speak-${side}`);
    this.turns = this.root.getByTestId('turn');
    this.speedSlider = this.root.getByRole('slider', {name: controls.speed});
    this.textOnlySwitch = this.root.getByRole('switch', {
      name: controls.textOnly,
    });
    this.voiceChip = this.root.getByRole('button', {
      name: `${controls.voice}: `,
    });
    this.consentSheet = page.getByTestId(`consent-sheet-${side}`);
    this.retryButton = this.root.getByRole('button', {name: turn.retry});
  }

  /** Taps, records for exactly `seconds` and taps again. Does not wait for the server. */
  async record(seconds = 2): Promise<void> {
    await this.runRecording(
      seconds,
      () => this.speakButton.click(),
      () => this.speakButton.click(),
    );
  }

  /** Records as `record` does, and resolves with the server's answer. */
  speak(seconds = 2): Promise<TurnResponse> {
    return this.readResponse('/v1/turn', () => this.record(seconds));
  }

  /** Holds the button for exactly `seconds`, and resolves with the server's answer. */
  speakWhileHolding(seconds: number): Promise<TurnResponse> {
    return this.readResponse('/v1/turn', () =>
      this.runRecording(
        seconds,
        () => this.holdSpeakButton(),
        () => this.page.mouse.up(),
      ),
    );
  }

  /** Presses the button until the press counts as a hold. `page.mouse.up()` releases it. */
  async holdSpeakButton(): Promise<void> {
    await expect(this.speakButton).toBeEnabled();
    await this.speakButton.hover();
    await this.page.mouse.down();
    await expect(this.root).toContainText(this.labels.hint.releaseToFinish);
  }

  async type(text: string): Promise<TranslationResponse> {
    await this.root
      .getByRole('button', {name: this.labels.controls.type})
      .click();
    return this.submitEditSheet(text, this.labels.editor.translate);
  }

  async edit(originalText: string, text: string): Promise<TranslationResponse> {
    await this.turns.getByText(originalText).click();
    return this.submitEditSheet(text, this.labels.editor.save);
  }

  async openConsentSheet(): Promise<void> {
    await this.voiceChip.click();
    await waitForSheet(this.consentSheet);
  }

  async chooseVoice(voiceMode: 'temporary' | 'myVoice' | 'standard') {
    const {consent} = this.labels;
    await this.openConsentSheet();
    await this.consentSheet
      .getByRole('radio', {name: consent[voiceMode]})
      .click();
    await this.consentSheet
      .getByRole('button', {name: consent.done, exact: true})
      .click();
    await expect(this.consentSheet).toBeHidden();
  }

  /** Runs `action`, and resolves with the JSON that the server returns for `path`. */
  async readResponse<Body>(
    path: string,
    action: () => Promise<void>,
  ): Promise<Body> {
    const [response] = await Promise.all([
      this.page.waitForResponse(`**${path}`),
      action(),
    ]);
    expect(response.status()).toBe(200);
    return response.json();
  }

  private async submitEditSheet(text: string, buttonName: string) {
    const sheet = this.page.getByTestId('edit-sheet');
    await waitForSheet(sheet);
    await sheet.getByRole('textbox').fill(text);
    const response = await this.readResponse<TranslationResponse>(
      '/v1/retranslate',
      () => sheet.getByRole('button', {name: buttonName, exact: true}).click(),
    );
    await expect(sheet).toBeHidden();
    return response;
  }

  /**
   * A sample recording lasts from the `Date.now()` of its start to that of its
   * stop. Fixing both makes its length independent of the machine's load.
   */
  private async runRecording(
    seconds: number,
    start: () => Promise<void>,
    stop: () => Promise<void>,
  ): Promise<void> {
    const {clock} = this.page;
    const {speak, stopRecording} = this.labels.controls;
    const startTime = await this.page.evaluate(() => Date.now());
    const stopTime = startTime + seconds * 1000;
    await clock.setFixedTime(startTime);
    await start();
    await expect(this.speakButton).toHaveAccessibleName(stopRecording);
    await clock.setFixedTime(stopTime);
    await stop();
    await expect(this.speakButton).toHaveAccessibleName(speak);
    await clock.setSystemTime(stopTime);
  }
}

export class ConversationPage {
  readonly sideA: Half;
  readonly sideB: Half;
  readonly halves: Half[];
  readonly minutesCounter: Locator;

  constructor(
    private readonly page: Page,
    {langA, langB}: {langA: string; langB: string},
  ) {
    this.sideA = new Half(page, 'A', langA);
    this.sideB = new Half(page, 'B', langB);
    this.halves = [this.sideA, this.sideB];
    this.minutesCounter = page.getByTestId('minutes-counter');
  }

  /** Waits until the newest turn has all of `texts`, on both sides. */
  async expectNewestTurn(...texts: string[]): Promise<void> {
    for (const half of this.halves) {
      for (const text of texts) {
        await expect(half.turns.last()).toContainText(text);
      }
    }
  }

  /** Ends the conversation and waits for the End summary. */
  async end(): Promise<void> {
    await this.page
      .getByTestId('conversation-bar')
      .getByRole('button', {name: this.sideA.labels.bar.end})
      .click();
    await expect(this.page.getByText(LABELS.endSummary.title)).toBeVisible();
  }
}
