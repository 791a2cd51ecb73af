import { useTranslation } from 'react-i18next';

import Badge from './Badge';

const STATUS_TONES = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

const UserStatusBadge = ({ status }) => {
  const { t } = useTranslation();

  return <Badge tone={STATUS_TONES[status]} label={t(`common.userStatuses.${status}`)} />;
};

export default UserStatusBadge;
