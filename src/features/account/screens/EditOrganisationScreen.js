import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import EditForm from '../components/EditForm';
import { organisationSchema } from '../profileSchemas';

const EditOrganisationScreen = () => {
  const { t } = useTranslation();
  const { status } = useCurrentUser();

  return (
    <EditForm
      title={t('account.sections.organisation')}
      schema={organisationSchema}
      notice={status === 'verified' && t('account.approval.organisation')}
    />
  );
};

export default EditOrganisationScreen;
