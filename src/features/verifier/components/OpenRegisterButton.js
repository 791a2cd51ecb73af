import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import { useServices } from '../../../common/hooks/useServices';

const TEACHER_REGISTER_URL = 'https://teachingcouncil.nz/find-a-registered-teacher/';

const OpenRegisterButton = () => {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const openRegister = useMutation({
    mutationFn: () => externalApps.openWebPage(TEACHER_REGISTER_URL),
  });

  return (
    <Button
      variant="text"
      label={t('verifier.checks.openRegister')}
      onPress={openRegister.mutate}
    />
  );
};

export default OpenRegisterButton;
