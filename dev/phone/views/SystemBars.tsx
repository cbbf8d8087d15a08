import type {EdgeInsets} from 'react-native-safe-area-context';
import {phoneStatus} from '../../phoneStatus';
import {useStoredValue} from '../../storedValue';

/** The status bar and the home indicator. The status bar labels the sample dialogue. */
export function SystemBars({insets}: {insets: EdgeInsets}) {
  const isSampleDialogueOn = useStoredValue(phoneStatus)?.isSampleDialogueOn;
  return (
    <>
      <div className="status-bar" style={{height: insets.top}}>
        <div className="system-glyph status-time" />
        {isSampleDialogueOn && (
          <div className="sample-dialogue-label" role="status">
            Sample dialogue
          </div>
        )}
        <div className="system-glyph status-icons" />
      </div>
      {insets.bottom > 0 && <div className="system-glyph home-indicator" />}
    </>
  );
}
