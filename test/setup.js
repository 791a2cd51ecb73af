import 'react-native-gesture-handler/jestSetup';

import '../src/i18n';
