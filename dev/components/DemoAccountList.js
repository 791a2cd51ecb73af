import { useMutation, useQuery } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import ListRow from '../../src/common/components/ListRow';
import Notice from '../../src/common/components/Notice';
import QueryState from '../../src/common/components/QueryState';
import { getErrorMessage } from '../../src/common/utils/errors';
import { ThemeProvider } from '../../src/theme';
import { demoApi } from '../demoApi';

const ROLE_ICONS = { teacher: 'school', provider_admin: 'business', verifier: 'shield-checkmark' };

const DemoAccountList = ({ onRequestCode, onSignIn }) => {
  const accountsQuery = useQuery({ queryKey: ['demoAccounts'], queryFn: demoApi.getAccounts });
  const signInMutation = useMutation({
    mutationFn: async (email) => {
      await onRequestCode(email);
      const { code } = await demoApi.getSignInCode(email);
      await onSignIn(email, code);
    },
    meta: { showsErrorInline: true },
  });
  const pendingEmail = signInMutation.isPending ? signInMutation.variables : null;

  const renderAccount = ({ email, name, role, description }) => (
    <ThemeProvider key={email} role={role}>
      <ListRow
        icon={ROLE_ICONS[role] ?? 'person-add'}
        title={name}
        subtitle={description}
        trailing={email === pendingEmail && <ActivityIndicator aria-label="Signing in" />}
        isDisabled={signInMutation.isPending}
        onPress={() => signInMutation.mutate(email)}
      />
    </ThemeProvider>
  );

  return (
    <>
      {signInMutation.isError && (
        <Notice tone="danger" message={getErrorMessage(signInMutation.error)} />
      )}
      <QueryState query={accountsQuery}>
        {(accounts) => <View>{accounts.map(renderAccount)}</View>}
      </QueryState>
    </>
  );
};

export default DemoAccountList;
