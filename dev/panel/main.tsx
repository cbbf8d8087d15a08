import {createRoot} from 'react-dom/client';
import {updateSettings} from '../settings';
import {Preview} from './Preview';
import './preview.css';
import './panel.css';

// A computer without a microphone uses the sample recording, which the status bar labels.
navigator.mediaDevices.enumerateDevices().then(devices => {
  if (!devices.some(({kind}) => kind === 'audioinput')) {
    updateSettings({inputA: 'recording', inputB: 'recording'});
  }
});

createRoot(document.getElementById('root')!).render(<Preview />);
