import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/**
 * Renders `children(query.data)` whenever there is data, even if a refetch failed. Otherwise it
 * renders the offline state, the error state or `skeleton`.
 */
const QueryState = ({ query, skeleton = <SkeletonList />, children }) => {
  const { t } = useTranslation();
  const { connectivity } = useServices();

  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
        action={{
          label: t('common.actions.retry'),
          icon: 'refresh',
          onPress: () => connectivity.refreshStatus(),
        }}
      />
    );
  }

  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
};

export default QueryState;
