import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import Text from '../../../common/components/Text';

const SuspensionEffects = ({ review: { role, admin } }) => {
  const { t } = useTranslation();

  return (
    <>
      <Text color="textMuted">{t(`verifier.suspension.${role}`)}</Text>
      {admin?.isLastVerifiedAdmin && (
        <Notice
          tone="warning"
          title={t('verifier.suspension.lastAdminTitle')}
          message={t('verifier.suspension.lastAdminMessage', { name: admin.organisation.name })}
        />
      )}
    </>
  );
};

export default SuspensionEffects;
