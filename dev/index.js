import { registerRootComponent } from 'expo';

import App from '../src/App';
import DemoAccounts from './components/DemoAccounts';
import { createPreviewServices } from './createPreviewServices';
import { getApiUrl } from './getApiUrl';

const services = { ...createPreviewServices(getApiUrl()), SignInAccessory: DemoAccounts };

const DevRoot = () => <App services={services} />;

registerRootComponent(DevRoot);
