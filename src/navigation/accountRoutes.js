import PrivacyNoticeScreen from '../features/account/screens/PrivacyNoticeScreen';

export const renderAccountScreens = (Stack) => (
  <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
);
