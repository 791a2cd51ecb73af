import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import EmptyState from '../../../common/components/EmptyState';
import UserStatusBadge from '../../../common/components/UserStatusBadge';
import PeopleSearch from '../components/PeopleSearch';
import PersonRow from '../components/PersonRow';

const STATUSES = ['verified', 'pending', 'rejected', 'suspended'];

const renderPerson = ({ item }) => (
  <PersonRow person={item} badge={<UserStatusBadge status={item.status} />} />
);

const PeopleScreen = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useState();

  const options = [
    { value: undefined, label: t('verifier.people.all') },
    ...STATUSES.map((value) => ({ value, label: t(`common.userStatuses.${value}`) })),
  ];

  return (
    <PeopleSearch
      eyebrow={t('verifier.people.eyebrow')}
      title={t('verifier.people.title')}
      filters={{ status }}
      filterChips={
        <ChipGroup
          accessibilityLabel={t('verifier.people.status')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
      renderItem={renderPerson}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('verifier.people.emptyTitle')}
          message={t(
            status ? 'verifier.people.emptyStatusMessage' : 'verifier.people.emptyMessage',
          )}
        />
      }
    />
  );
};

export default PeopleScreen;
