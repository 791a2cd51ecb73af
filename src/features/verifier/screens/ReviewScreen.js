import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import NavigationHeader from '../../../common/components/NavigationHeader';
import QueryState from '../../../common/components/QueryState';
import Screen from '../../../common/components/Screen';
import SkeletonRows from '../../../common/components/SkeletonRows';
import ReviewContent from '../components/ReviewContent';
import { useReview } from '../hooks/useVerificationQueries';

const ReviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const reviewQuery = useReview(route.params.userId);
  const header = <NavigationHeader title={t('verifier.review.title')} />;

  if (reviewQuery.error?.statusCode === 404) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="person-remove-outline"
          title={t('verifier.review.notFoundTitle')}
          message={t('verifier.review.notFoundMessage')}
          action={{ label: t('verifier.review.backToList'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return reviewQuery.data ? (
    <ReviewContent
      header={header}
      review={reviewQuery.data}
      onRefresh={() => reviewQuery.refetch({ throwOnError: true })}
    />
  ) : (
    <Screen header={header}>
      <QueryState query={reviewQuery} skeleton={<SkeletonRows />} />
    </Screen>
  );
};

export default ReviewScreen;
