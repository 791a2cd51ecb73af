import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { endSession } from '../../../common/redux/sessionThunks';
import { showToast } from '../../../common/utils/toast';
import { accountApi } from '../api/accountApi';

export const useDeleteAccount = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return useMutation({
    mutationFn: accountApi.deleteAccount,
    onSuccess: async () => {
      await dispatch(endSession());
      showToast({ message: t('account.deletion.done') });
    },
    meta: { showsErrorInline: true },
  });
};
