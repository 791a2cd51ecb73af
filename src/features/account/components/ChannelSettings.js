import { useTranslation } from 'react-i18next';

import OfflineNotice from '../../../common/components/OfflineNotice';
import RowGroup from '../../../common/components/RowGroup';
import SectionLabel from '../../../common/components/SectionLabel';
import Text from '../../../common/components/Text';
import PushDeniedHint from '../../notifications/components/PushDeniedHint';
import ChannelSwitch from './ChannelSwitch';

const ChannelSettings = ({ user }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel>{t('account.channels.title')}</SectionLabel>
      <PushDeniedHint />
      <RowGroup>
        <ChannelSwitch user={user} name="notifyPush" icon="notifications" />
        <ChannelSwitch user={user} name="notifyEmail" icon="mail" />
        {user.teacher && <ChannelSwitch user={user} name="notifyNewJobEmail" icon="briefcase" />}
      </RowGroup>
      <OfflineNotice message={t('account.channels.offline')} />
      <Text variant="secondary" color="textMuted">
        {t('account.channels.explanation')}
      </Text>
    </>
  );
};

export default ChannelSettings;
