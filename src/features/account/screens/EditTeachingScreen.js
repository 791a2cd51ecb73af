import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import EditForm from '../components/EditForm';
import { teachingSchema } from '../profileSchemas';

const EditTeachingScreen = () => {
  const { t } = useTranslation();
  const { status } = useCurrentUser();

  return (
    <EditForm
      title={t('account.sections.teaching')}
      schema={teachingSchema}
      notice={status === 'verified' && t('account.approval.teaching')}
    />
  );
};

export default EditTeachingScreen;
