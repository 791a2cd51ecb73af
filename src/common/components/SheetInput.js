import { useState } from 'react';

import { useServices } from '../hooks/useServices';

/**
 * The input of a `TextField` in a sheet. Props reach a sheet's content one commit late, which makes
 * a controlled input revert each keystroke and lose its caret, so typed text is also held here.
 */
const SheetInput = ({ value, onChangeText, ...inputProps }) => {
  const { SheetTextInput } = useServices();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  const updateText = (typedText) => {
    setText(typedText);
    onChangeText(typedText);
  };

  return <SheetTextInput value={text} onChangeText={updateText} {...inputProps} />;
};

export default SheetInput;
