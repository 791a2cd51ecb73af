import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import EditForm from '../components/EditForm';
import { adminDetailsSchema, teacherDetailsSchema, verifierDetailsSchema } from '../profileSchemas';

const SCHEMA_BY_ROLE = {
  teacher: teacherDetailsSchema,
  provider_admin: adminDetailsSchema,
  verifier: verifierDetailsSchema,
};

const EditDetailsScreen = () => {
  const { t } = useTranslation();
  const { role, status } = useCurrentUser();
  const needsApproval = status === 'verified' && role !== 'verifier';

  return (
    <EditForm
      title={t('account.sections.details')}
      schema={SCHEMA_BY_ROLE[role]}
      notice={needsApproval && t('account.approval.details')}
    />
  );
};

export default EditDetailsScreen;
