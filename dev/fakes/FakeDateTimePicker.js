import { useRef } from 'react';

import PickerModal from '../../src/device/PickerModal';
import { radius, sizes, spacing, typography, useTheme } from '../../src/theme';

const FakeDateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef(null);

  const confirmValue = () => {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  };

  return (
    <PickerModal title={title} onConfirm={confirmValue} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={{
          ...inputStyle,
          colorScheme,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${colors.outline}`,
        }}
      />
    </PickerModal>
  );
};

const inputStyle = {
  boxSizing: 'border-box',
  outlineOffset: -2,
  width: '100%',
  minHeight: sizes.control,
  padding: spacing.lg,
  borderRadius: radius.control,
  fontFamily: typography.heading.fontFamily,
  fontSize: typography.heading.fontSize,
};

export default FakeDateTimePicker;
