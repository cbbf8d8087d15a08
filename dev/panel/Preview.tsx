import {useState, type CSSProperties} from 'react';
import {previewSettings} from '../settings';
import {useStoredValue} from '../storedValue';
import {Panel} from './Panel';

const SCREEN_SIZES = {
  regular: {width: 390, height: 844},
  small: {width: 360, height: 640},
};

/** The phone frame beside the panel. The iframe gives the app its own viewport. */
export function Preview() {
  const {phoneLanguage, screenSize} = useStoredValue(previewSettings);
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const {width, height} = SCREEN_SIZES[screenSize];
  const size = {'--width': `${width}px`, '--height': `${height}px`};

  return (
    <div className="preview" data-panel-open={isPanelOpen}>
      <main className="phone-frame" style={size as CSSProperties}>
        {/* Another key relaunches the app, as a phone does for a new language. */}
        <iframe
          key={`${launchCount} ${phoneLanguage}`}
          title="Tablemate"
          src="/phone.html"
        />
      </main>
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}>
        {isPanelOpen ? 'Close' : 'Controls'}
      </button>
      <Panel onRelaunch={() => setLaunchCount(launchCount + 1)} />
    </div>
  );
}
