import {createRoot} from 'react-dom/client';
import {Preview} from './Preview';
import './preview.css';
import './panel.css';

createRoot(document.getElementById('root')!).render(<Preview />);
