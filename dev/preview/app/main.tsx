import '../../../global.css';
import 'leaflet/dist/leaflet.css';
import './app.css';

import {createRoot} from 'react-dom/client';

import App from '../../../App';
import {readDevice, watchDevice} from '../device';
import {standIns} from './standIns';

watchDevice('textScale', scale => {
  document.documentElement.style.fontSize = `${scale * 100}%`;
});

// react-native-web's AppState follows the page's visibility.
Object.defineProperty(document, 'visibilityState', {
  get: () => (readDevice('isInFront') ? 'visible' : 'hidden'),
});
watchDevice('isInFront', () =>
  document.dispatchEvent(new Event('visibilitychange')),
);

createRoot(document.getElementById('root')!).render(
  <App services={standIns} />,
);
