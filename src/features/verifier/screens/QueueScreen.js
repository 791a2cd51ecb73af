import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import EmptyState from '../../../common/components/EmptyState';
import PeopleSearch from '../components/PeopleSearch';
import QueueRow from '../components/QueueRow';
import { useQueueCounts } from '../hooks/useVerificationQueries';

const QUEUES = ['waiting', 'renewals', 'changes'];

const QueueScreen = () => {
  const { t } = useTranslation();
  const [queue, setQueue] = useState('waiting');
  const { data: counts } = useQueueCounts();

  const options = QUEUES.map((value) => {
    const name = t(`verifier.queue.${value}.name`);
    const count = counts?.[value];

    return { value, label: count ? t('verifier.queue.nameWithCount', { name, count }) : name };
  });

  const renderPerson = useCallback(({ item }) => <QueueRow person={item} queue={queue} />, [queue]);

  return (
    <PeopleSearch
      eyebrow={t(`verifier.queue.${queue}.order`)}
      title={t('verifier.queue.title')}
      filters={{ queue }}
      filterChips={
        <ChipGroup
          accessibilityLabel={t('verifier.queue.tab')}
          options={options}
          value={queue}
          onChange={setQueue}
        />
      }
      renderItem={renderPerson}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t(`verifier.queue.${queue}.emptyTitle`)}
          message={t(`verifier.queue.${queue}.emptyMessage`)}
        />
      }
    />
  );
};

export default QueueScreen;
