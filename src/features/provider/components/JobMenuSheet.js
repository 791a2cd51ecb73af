import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '../../../common/components/ListRow';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Sheet from '../../../common/components/Sheet';
import { useIsOnline } from '../../../common/hooks/useIsOnline';

/** `onSelect` receives the `name` of the chosen action. */
const JobMenuSheet = ({ job, booking, onSelect, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { canComplete } = job.adminView;
  const actions = [
    canComplete && {
      name: 'complete',
      icon: 'checkmark-done',
      tone: 'success',
      isDisabled: !isOnline,
    },
    job.isActive && { name: 'editNotes', icon: 'document-text' },
    { name: 'postAgain', icon: 'copy' },
    booking && { name: 'release', icon: 'person-remove', tone: 'warning' },
    job.isActive && { name: 'cancel', icon: 'close-circle', tone: 'danger' },
  ].filter(Boolean);

  return (
    <Sheet isOpen onClose={onClose} title={t('manageJob.menu')}>
      <View>
        {actions.map(({ name, ...rowProps }) => (
          <ListRow
            key={name}
            title={t(`manageJob.${name}.action`)}
            subtitle={t(`manageJob.${name}.hint`)}
            onPress={() => onSelect(name)}
            {...rowProps}
          />
        ))}
      </View>
      <OfflineNotice />
    </Sheet>
  );
};

export default JobMenuSheet;
