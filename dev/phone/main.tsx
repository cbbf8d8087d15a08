// Must run before react-native-web loads.
import './colorScheme';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createPreviewServices} from './services';
import './clippedViews';
import './textInputState';
import './phone.css';

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices()} />,
);
