import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { arrangeActions } from '../reviewActions';

const ACTION_ICONS = {
  note: { icon: 'chatbubble' },
  suspend: { icon: 'ban', tone: 'danger' },
};

const ReviewMenu = ({ review, isDisabled, onAction }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, displayName } = review;

  return (
    <RowGroup>
      <ListRow
        icon="time"
        title={t('verifier.auditLog.title')}
        subtitle={t('verifier.auditLog.hint')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('AuditLog', { userId, displayName })}
      />
      {arrangeActions(review).menuActions.map((action) => (
        <ListRow
          key={action}
          {...ACTION_ICONS[action]}
          title={t(`verifier.actions.${action}.label`)}
          subtitle={t(`verifier.actions.${action}.hint`)}
          isDisabled={isDisabled}
          onPress={() => onAction(action)}
        />
      ))}
    </RowGroup>
  );
};

export default ReviewMenu;
