import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * For a tab whose data no realtime event updates: a tab stays mounted, so it would not refetch.
 * `queryKey` must keep its identity between renders.
 */
export const useRefetchOnFocus = (queryKey) => {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
};
