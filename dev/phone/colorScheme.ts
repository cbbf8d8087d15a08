/** Answers the media query behind `useColorScheme` from the panel's setting. */
import {previewSettings, subscribeToSetting} from '../settings';

const DARK_QUERY = '(prefers-color-scheme: dark)';

const matchBrowserMedia = window.matchMedia.bind(window);
const browserQuery = matchBrowserMedia(DARK_QUERY);

function isDark(): boolean {
  const {colorScheme} = previewSettings.get();
  return colorScheme === 'system'
    ? browserQuery.matches
    : colorScheme === 'dark';
}

// The browser never fires a change on "all", so listeners get only the events below.
const phoneQuery = Object.defineProperty(matchBrowserMedia('all'), 'matches', {
  get: isDark,
});

function applyColorScheme(): void {
  const matches = isDark();
  document.documentElement.style.colorScheme = matches ? 'dark' : 'light';
  phoneQuery.dispatchEvent(new MediaQueryListEvent('change', {matches}));
}

window.matchMedia = query =>
  query === DARK_QUERY ? phoneQuery : matchBrowserMedia(query);
browserQuery.addEventListener('change', applyColorScheme);
subscribeToSetting('colorScheme', applyColorScheme);
applyColorScheme();
