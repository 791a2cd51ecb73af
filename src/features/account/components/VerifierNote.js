import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';

const VerifierNote = ({ note }) => {
  const { t } = useTranslation();

  return note ? (
    <Notice icon="chatbubble-ellipses" message={t('account.verifierNote', { note })} />
  ) : null;
};

export default VerifierNote;
