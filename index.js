// Hermes lacks Intl.PluralRules and crypto.getRandomValues. These imports must come first.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {AppRegistry, LogBox} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './app/services/native';

// The bottom sheet causes this Reanimated warning in debug builds. It is harmless.
LogBox.ignoreLogs([/Dependencies should only be used on the web/]);

// Babel inlines API_BASE_URL, and metro.config.js validates it for a release build.
const services = createNativeServices(process.env.API_BASE_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
