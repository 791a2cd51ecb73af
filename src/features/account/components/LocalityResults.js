import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import Notice from '../../../common/components/Notice';
import RowGroup from '../../../common/components/RowGroup';
import Text from '../../../common/components/Text';
import { useDebouncedValue } from '../../../common/hooks/useDebouncedValue';
import { getErrorMessage } from '../../../common/utils/errors';
import { useLocalitySearch } from '../hooks/useLocalities';
import { formatLocality } from '../profileLabels';

const LocalityResults = ({ query, onSelect }) => {
  const { t } = useTranslation();
  const { data: localities, error, refetch } = useLocalitySearch(useDebouncedValue(query));

  if (error) {
    const action = { label: t('common.actions.retry'), onPress: refetch };
    return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!localities) {
    return (
      <Text variant="secondary" color="textMuted">
        {t('account.locality.searching')}
      </Text>
    );
  }

  const bestMatch = localities[0]?.match ?? 'none';

  return (
    <>
      {bestMatch !== 'name' && (
        <Notice tone="warning" message={t(`account.locality.unlisted.${bestMatch}`)} />
      )}
      {localities.length > 0 && (
        <RowGroup>
          {localities.map((locality) => (
            <ListRow
              key={`${locality.name} ${locality.point.lat} ${locality.point.lng}`}
              aria-label={formatLocality(locality.name, locality.area, locality.region)}
              icon="location"
              title={locality.name}
              subtitle={formatLocality(locality.area, locality.region)}
              hasChevron={false}
              onPress={() => onSelect(locality)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default LocalityResults;
