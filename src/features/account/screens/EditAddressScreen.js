import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import EditForm from '../components/EditForm';
import { addressSchema, arrivalSchema } from '../profileSchemas';

const EditAddressScreen = () => {
  const { t } = useTranslation();
  // The server withholds arrival instructions from an unverified admin.
  const schema = useCurrentUser().status === 'verified' ? arrivalSchema : addressSchema;

  return <EditForm title={t('account.sections.address')} schema={schema} />;
};

export default EditAddressScreen;
