import { registerRootComponent } from 'expo';

import App from './src/App';
import { createDeviceServices } from './src/device';

const services = createDeviceServices();

const Root = () => <App services={services} />;

registerRootComponent(Root);
