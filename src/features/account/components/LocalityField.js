import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../common/components/Button';
import FormField from '../../../common/components/FormField';
import Notice from '../../../common/components/Notice';
import SearchField from '../../../common/components/SearchField';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useDeviceLocality } from '../hooks/useLocalities';
import { useSettingsAction } from '../hooks/useSettingsAction';
import { formatLocality } from '../profileLabels';
import LocalityResults from './LocalityResults';

const MIN_QUERY_LENGTH = 2;

const formatSelection = ({ name, area, region }) => formatLocality(name, area ?? region);

const getFailureCode = ({ data, error }) =>
  data?.point ? undefined : (data?.status ?? error?.code);

/** `value` is `{ label, point }`, or null until the user selects a result or their location. */
const LocalityField = ({ label, hint, error, value, onChange }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const settingsAction = useSettingsAction();
  const deviceLocality = useDeviceLocality();
  const inputRef = useRef(null);
  const [query, setQuery] = useState('');
  const isSearching = isOnline && !value && query.trim().length >= MIN_QUERY_LENGTH;
  const failureCode = getFailureCode(deviceLocality);
  const failureMessage =
    failureCode &&
    t([`account.locality.failures.${failureCode}`, 'account.locality.failures.unavailable']);
  useAnnouncement(failureMessage);

  // `reset` also detaches a pending location request, whose result would replace the user's input.
  const changeQuery = (text) => {
    if (deviceLocality.isPending) deviceLocality.reset();
    setQuery(text);
    if (value) onChange(null);
  };

  const selectLocality = (locality) => {
    deviceLocality.reset();
    Keyboard.dismiss();
    onChange({ label: formatSelection(locality), point: locality.point });
  };

  const locateDevice = () =>
    deviceLocality.mutate(undefined, {
      onSettled: (result) => {
        if (result?.point) {
          const name = formatSelection(result.locality);
          onChange({ label: t('account.locality.near', { name }), point: result.point });
        } else {
          inputRef.current.focus();
        }
      },
    });

  return (
    <FormField hint={isOnline ? hint : t('account.locality.offline')}>
      <SearchField
        ref={inputRef}
        label={label}
        placeholder={t('account.locality.placeholder')}
        value={value?.label ?? query}
        error={error}
        maxLength={100}
        selectTextOnFocus={Boolean(value)}
        onChangeText={changeQuery}
      />
      {isSearching && <LocalityResults query={query.trim()} onSelect={selectLocality} />}
      {failureMessage && (
        <Notice
          tone="warning"
          message={failureMessage}
          action={failureCode === 'blocked' ? settingsAction : null}
        />
      )}
      <Button
        variant="secondary"
        size="compact"
        icon="navigate"
        label={t('account.locality.useDevice')}
        isLoading={deviceLocality.isPending}
        isDisabled={!isOnline}
        onPress={locateDevice}
      />
    </FormField>
  );
};

export default LocalityField;
