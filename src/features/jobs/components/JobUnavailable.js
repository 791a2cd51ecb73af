import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';

/** The state for a job whose request answers 404. */
const JobUnavailable = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="briefcase-outline"
      title={t('jobs.unavailable.title')}
      message={t('jobs.unavailable.message')}
      action={{
        label: t('jobs.unavailable.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
      }}
    />
  );
};

export default JobUnavailable;
