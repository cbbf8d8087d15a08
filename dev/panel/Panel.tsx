import logoUrl from '../../app/assets/logo.svg';
import {phoneStatus, type PhoneStatus} from '../phoneStatus';
import {previewSettings, updateSettings} from '../settings';
import {useStoredValue} from '../storedValue';
import {BalanceButtons} from './BalanceButtons';
import {Choice} from './Choice';
import {EngineTable} from './EngineTable';

const PHONE_LANGUAGES = {
  '': 'Same as the browser',
  'en-US': 'English',
  'es-MX': 'Español',
  'fr-FR': 'Français',
  'de-DE': 'Deutsch',
  'ja-JP': '日本語',
  'zh-CN': '中文',
};

function describeSpeechSource(status: PhoneStatus | null): string {
  if (status?.isSampleDialogueOn) {
    return 'The microphone is off. Each press of a speak button sends the next line of a prepared dialogue. Billing and speech are real.';
  }
  if (status?.hasSampleDialogue === false) {
    return 'The sample dialogue has only English, Japanese, Spanish, Arabic, German and Thai. The sample recording is English.';
  }
  return 'Speech and text go to the real engines. The sample recording is English and lasts as long as the press.';
}

export function Panel({onRelaunch}: {onRelaunch(): void}) {
  const settings = useStoredValue(previewSettings);
  const status = useStoredValue(phoneStatus);

  function reinstallApp() {
    localStorage.clear();
    previewSettings.set(settings);
    onRelaunch();
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <img src={logoUrl} alt="" />
        <h1>
          Tablemate <small>Development preview</small>
        </h1>
      </header>

      <section>
        <h2>Speech</h2>
        <Choice
          name="sampleDialogue"
          label="Sample dialogue"
          options={[
            ['auto', 'If needed'],
            ['on', 'On'],
            ['off', 'Off'],
          ]}
        />
        {(['A', 'B'] as const).map(side => (
          <Choice
            key={side}
            name={`input${side}`}
            label={`Side ${side}`}
            isDisabled={status?.isSampleDialogueOn}
            options={[
              ['microphone', 'Microphone'],
              ['recording', 'Sample recording'],
            ]}
          />
        ))}
        <p>{describeSpeechSource(status)}</p>
        {status && <EngineTable status={status} />}
      </section>

      <section>
        <h2>Connection and account</h2>
        <Choice
          name="network"
          label="Network"
          options={[
            ['online', 'Online'],
            ['offline', 'Offline'],
          ]}
        />
        <Choice
          name="serverMode"
          label="Server"
          options={[
            ['normal', 'Normal'],
            ['slow', 'Slow'],
            ['unreachable', 'Unreachable'],
            ['refusing', 'Refusing'],
          ]}
        />
        <BalanceButtons />
      </section>

      <section>
        <h2>Phone</h2>
        <Choice
          name="microphonePermission"
          label="Microphone"
          options={[
            ['granted', 'Allowed'],
            ['denied', 'Denied'],
          ]}
        />
        <Choice
          name="colorScheme"
          label="Appearance"
          options={[
            ['system', 'System'],
            ['light', 'Light'],
            ['dark', 'Dark'],
          ]}
        />
        <Choice
          name="screenSize"
          label="Screen"
          options={[
            ['regular', '390 × 844'],
            ['small', '360 × 640'],
          ]}
        />
        <Choice
          name="fontScale"
          label="Text size"
          options={[
            [1, '100%'],
            [1.5, '150%'],
            [2, '200%'],
          ]}
        />
        <label className="field">
          <span>Language</span>
          <select
            value={settings.phoneLanguage}
            onChange={event =>
              updateSettings({phoneLanguage: event.target.value})
            }>
            {Object.entries(PHONE_LANGUAGES).map(([tag, name]) => (
              <option key={tag} value={tag}>
                {name}
              </option>
            ))}
          </select>
        </label>
        <div className="field">
          <span>App</span>
          <div className="buttons">
            <button onClick={onRelaunch}>Relaunch</button>
            <button onClick={reinstallApp}>Erase and reinstall</button>
          </div>
        </div>
      </section>
    </aside>
  );
}
