import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { spacing, typography, useTheme } from '../../theme';
import FieldFrame from './FieldFrame';
import FormField from './FormField';
import SheetInput from './SheetInput';

/**
 * A multiline field with `maxLength` shows a counter. `isInSheet` is required inside a `Sheet`,
 * which then rises with the keyboard. Other props, including `ref`, go to the `TextInput`.
 */
const TextField = ({
  label,
  accessibilityLabel = label,
  value,
  icon,
  trailing,
  error,
  hint,
  multiline = false,
  maxLength,
  isInSheet = false,
  isDisabled = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetInput : TextInput;
  const counter =
    multiline && maxLength
      ? t('common.characterCount', { length: value?.length ?? 0, maxLength })
      : null;

  return (
    <FormField label={label} error={error} hint={hint} counter={counter} style={style}>
      <FieldFrame
        icon={icon}
        hasError={Boolean(error)}
        isFocused={isFocused}
        isDisabled={isDisabled}
      >
        <Input
          aria-label={accessibilityLabel}
          aria-disabled={isDisabled}
          accessibilityHint={error || hint}
          value={value}
          multiline={multiline}
          maxLength={maxLength}
          editable={!isDisabled}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
    </FormField>
  );
};

const styles = StyleSheet.create({
  // A line height would shift single-line text off centre on iOS. The frame draws the focus outline.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 100, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});

export default TextField;
