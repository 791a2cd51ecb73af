import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Divider from '../../../common/components/Divider';
import ListRow from '../../../common/components/ListRow';
import Sheet from '../../../common/components/Sheet';
import BlockTeacherSheet from './BlockTeacherSheet';
import ClearPreferenceButton from './ClearPreferenceButton';
import FavouriteSwitch from './FavouriteSwitch';
import TeacherBadges from './TeacherBadges';

/** Favourite and Block for `teacher`, below `children`. */
const TeacherSheet = ({ teacher, onClose, children }) => {
  const { t } = useTranslation();
  const [isBlocking, setIsBlocking] = useState(false);

  if (isBlocking) return <BlockTeacherSheet teacher={teacher} onClose={onClose} />;

  return (
    <Sheet isOpen onClose={onClose} title={teacher.displayName}>
      <TeacherBadges teacher={teacher} />
      {children}
      {teacher.preference === 'blocked' ? (
        <ListRow
          icon="ban"
          tone="neutral"
          title={t('provider.preferences.blocked.tab')}
          trailing={<ClearPreferenceButton teacher={teacher} />}
        />
      ) : (
        <View>
          <FavouriteSwitch teacher={teacher} />
          <Divider />
          <ListRow
            icon="ban"
            tone="neutral"
            title={t('provider.block.action')}
            subtitle={t('provider.block.hint')}
            onPress={() => setIsBlocking(true)}
          />
        </View>
      )}
    </Sheet>
  );
};

export default TeacherSheet;
