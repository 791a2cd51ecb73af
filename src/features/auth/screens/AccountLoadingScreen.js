import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import QueryState from '../../../common/components/QueryState';
import Screen from '../../../common/components/Screen';
import { useCurrentUserQuery } from '../../../common/hooks/useCurrentUser';
import { useSignOut } from '../../../common/hooks/useSignOut';

/** Shown for a session whose user is not cached. `AppNavigator` replaces it once /me has loaded. */
const AccountLoadingScreen = () => {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <Screen>
      <QueryState query={userQuery}>{() => null}</QueryState>
      {!userQuery.isFetching && (
        <Button
          variant="text"
          label={t('auth.signOut')}
          isLoading={isSigningOut}
          onPress={signOut}
        />
      )}
    </Screen>
  );
};

export default AccountLoadingScreen;
