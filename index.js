import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAndroidServices } from './src/platform/createAndroidServices';

const services = {
  ...createAndroidServices(),
  storeVersionSource: {
    // The dynamic import keeps axios from being evaluated at start.
    async lookup(packageName, options) {
      const { createStoreVersionSource } = await import('./src/api/createStoreVersionSource');
      return createStoreVersionSource().lookup(packageName, options);
    },
  },
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
