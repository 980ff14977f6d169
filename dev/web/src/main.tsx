import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../../../App';
import { i18n } from '../../../src/i18n';
import { browser } from './browser';
import { Panel } from './Panel';

const apiUrl = `${location.origin}/api`;

// As on a phone, a tab that is not in front leaves the page.
enableScreens();
i18n.on('languageChanged', tag =>
  document.documentElement.setAttribute('lang', tag),
);

createRoot(document.getElementById('app')!).render(
  <App apiUrl={apiUrl} device={browser} />,
);
createRoot(document.getElementById('panel')!).render(<Panel apiUrl={apiUrl} />);
