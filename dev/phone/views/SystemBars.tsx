import type {EdgeInsets} from 'react-native-safe-area-context';
import {phoneStatus} from '../../phoneStatus';
import {previewSettings} from '../../settings';
import {useStoredValue} from '../../storedValue';

/** Returns the name of what replaces the microphone, or null if nothing does. */
function useSampleLabel(): string | null {
  const status = useStoredValue(phoneStatus);
  const {inputA, inputB} = useStoredValue(previewSettings);
  if (status?.isSampleDialogueOn) {
    return 'Sample dialogue';
  }
  return [inputA, inputB].includes('recording') ? 'Sample recording' : null;
}

/** The status bar and the home indicator. */
export function SystemBars({insets}: {insets: EdgeInsets}) {
  const sampleLabel = useSampleLabel();
  return (
    <>
      <div className="status-bar" style={{height: insets.top}}>
        <div className="system-glyph status-time" />
        {sampleLabel && (
          <div className="sample-label" role="status">
            {sampleLabel}
          </div>
        )}
        <div className="system-glyph status-icons" />
      </div>
      {insets.bottom > 0 && <div className="system-glyph home-indicator" />}
    </>
  );
}
