import { useState } from 'react';

import { useServices } from '../hooks/useServices';

/**
 * The input of a `TextField` in a sheet. Props reach a sheet's content asynchronously, which makes
 * a controlled input drop keystrokes, so typed text is displayed until `value` equals it.
 */
const SheetInput = ({ value, onChangeText, ...inputProps }) => {
  const { SheetTextInput } = useServices();
  const [pendingText, setPendingText] = useState(null);

  if (pendingText !== null && pendingText === value) setPendingText(null);

  const updateText = (text) => {
    setPendingText(text);
    onChangeText(text);
  };

  return <SheetTextInput value={pendingText ?? value} onChangeText={updateText} {...inputProps} />;
};

export default SheetInput;
