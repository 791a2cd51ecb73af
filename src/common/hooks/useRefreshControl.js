import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';
import { getErrorMessage } from '../utils/errors';
import { showToast } from '../utils/toast';
import { useIsOnline } from './useIsOnline';

/** A scroll view's `refreshControl`, which spins until the promise from `onRefresh` settles. */
export const useRefreshControl = (onRefresh) => {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      // A refetch that is paused offline does not settle until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
};
