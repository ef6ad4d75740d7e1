import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

const platformAdapters = createNativeAdapters();

function Root() {
  return <App platformAdapters={platformAdapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
