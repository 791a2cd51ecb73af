import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useState } from 'react';
import { Pressable } from 'react-native';

import Text from '../../src/common/components/Text';
import { useServices } from '../../src/common/hooks/useServices';
import PickerModal from '../../src/device/PickerModal';

const DemoAccounts = ({ onRequestCode, onSignIn }) => {
  const { apiUrl } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const accountsQuery = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: async () => (await axios.get(`${apiUrl}/dev/accounts`)).data,
    enabled: isOpen,
  });
  const signIn = useMutation({
    mutationFn: async (email) => {
      await onRequestCode(email);
      const { data } = await axios.get(`${apiUrl}/dev/sign-in-code`, { params: { email } });
      await onSignIn(email, data.code);
    },
  });

  return (
    <>
      <Pressable role="button" onPress={() => setIsOpen(true)}>
        <Text variant="label" color="textMuted" align="center">
          Demo accounts
        </Text>
      </Pressable>
      {isOpen && (
        <PickerModal title="Demo accounts" onCancel={() => setIsOpen(false)}>
          {accountsQuery.data?.map(({ email, name, description }) => (
            <Pressable key={email} role="button" onPress={() => signIn.mutate(email)}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="secondary">{description}</Text>
            </Pressable>
          ))}
        </PickerModal>
      )}
    </>
  );
};

export default DemoAccounts;
