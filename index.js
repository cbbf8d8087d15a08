// Hermes lacks Intl.PluralRules and crypto.getRandomValues. These imports must come first.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './app/services/native';

// Babel inlines API_BASE_URL, and metro.config.js validates it for a release build.
const services = createNativeServices(process.env.API_BASE_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
