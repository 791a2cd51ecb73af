import { useTranslation } from 'react-i18next';

import EditForm from '../components/EditForm';
import { areaSchema } from '../profileSchemas';

const EditAreaScreen = () => {
  const { t } = useTranslation();

  return <EditForm title={t('account.sections.area')} schema={areaSchema} />;
};

export default EditAreaScreen;
