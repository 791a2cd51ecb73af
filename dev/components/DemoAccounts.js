import { useState } from 'react';

import Button from '../../src/common/components/Button';
import Sheet from '../../src/common/components/Sheet';
import DemoAccountList from './DemoAccountList';

const DemoAccounts = ({ onRequestCode, onSignIn }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label="Demo accounts"
        icon="flask-outline"
        variant="text"
        size="compact"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Demo accounts">
        <DemoAccountList onRequestCode={onRequestCode} onSignIn={onSignIn} />
      </Sheet>
    </>
  );
};

export default DemoAccounts;
