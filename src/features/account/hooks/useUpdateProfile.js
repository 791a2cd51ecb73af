import { accountApi } from '../api/accountApi';
import { useUserMutation } from './useUserMutation';

export const useUpdateProfile = (mutationOptions) =>
  useUserMutation({ mutationFn: accountApi.updateProfile, ...mutationOptions });
