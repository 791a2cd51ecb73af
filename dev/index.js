import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App';
import DemoAccounts from './components/DemoAccounts';
import { createPreviewServices } from './createPreviewServices';
import FakeImageViewer from './fakes/FakeImageViewer';
import { getApiUrl } from './getApiUrl';

const createServices = (apiUrl) =>
  Platform.OS === 'web'
    ? createPreviewServices(apiUrl)
    : {
        // Loaded lazily, so that a browser never evaluates the native modules.
        ...require('../src/device/createAdapters').createAdapters(apiUrl),
        // Any import of the real viewer breaks the browser bundle.
        ImageViewer: FakeImageViewer,
      };

const services = { ...createServices(getApiUrl()), SignInAccessory: DemoAccounts };

const DevRoot = () => <App services={services} />;

registerRootComponent(DevRoot);
