import AboutScreen from '../features/account/screens/AboutScreen';
import EditAddressScreen from '../features/account/screens/EditAddressScreen';
import EditAreaScreen from '../features/account/screens/EditAreaScreen';
import EditDetailsScreen from '../features/account/screens/EditDetailsScreen';
import EditDocumentScreen from '../features/account/screens/EditDocumentScreen';
import EditOrganisationScreen from '../features/account/screens/EditOrganisationScreen';
import EditTeachingScreen from '../features/account/screens/EditTeachingScreen';
import PrivacyNoticeScreen from '../features/account/screens/PrivacyNoticeScreen';

/** The routes that the profile leads to, for the root stack of each role. */
export const renderAccountScreens = (Stack) => (
  <>
    <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
    <Stack.Screen name="EditTeaching" component={EditTeachingScreen} />
    <Stack.Screen name="EditArea" component={EditAreaScreen} />
    <Stack.Screen name="EditOrganisation" component={EditOrganisationScreen} />
    <Stack.Screen name="EditAddress" component={EditAddressScreen} />
    <Stack.Screen name="EditDocument" component={EditDocumentScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
  </>
);
