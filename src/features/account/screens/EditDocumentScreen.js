import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { accountApi } from '../api/accountApi';
import EditForm from '../components/EditForm';
import { createDocumentSchema } from '../profileSchemas';
import { DOCUMENT_FIELD_BY_KIND } from '../profileValues';

const EditDocumentScreen = ({ route }) => {
  const { t } = useTranslation();
  const isRenewal = useCurrentUser().status === 'verified';
  const { kind } = route.params;
  const fieldName = DOCUMENT_FIELD_BY_KIND[kind];

  return (
    <EditForm
      title={t('account.documents.title')}
      schema={createDocumentSchema(fieldName)}
      notice={t(isRenewal ? 'account.approval.renewal' : 'account.documents.privacy')}
      submitLabel={t('account.documents.submit')}
      saveValues={(values) => accountApi.attachDocument({ kind, fileId: values[fieldName].id })}
    />
  );
};

export default EditDocumentScreen;
