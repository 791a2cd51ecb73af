import './i18n';

import AppProviders from './AppProviders';
import AppNavigator from './navigation/AppNavigator';

/** @param {{ services: import('./common/hooks/useServices').Services }} props */
const App = ({ services }) => (
  <AppProviders services={services}>
    <AppNavigator />
  </AppProviders>
);

export default App;
