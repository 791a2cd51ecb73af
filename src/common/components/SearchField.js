import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import TextField from './TextField';

/** A `TextField` with a clear button. Without `label`, `placeholder` is its accessible name. */
const SearchField = ({ label, placeholder, value, onChangeText, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      icon="search"
      label={label}
      accessibilityLabel={label ?? placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
};

export default SearchField;
