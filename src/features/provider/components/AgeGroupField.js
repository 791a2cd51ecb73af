import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import TextField from '../../../common/components/TextField';
import { getAgeGroups } from '../ageGroups';
import { MAX_AGE_GROUP_LENGTH } from '../jobSchemas';

const CUSTOM_AGE_GROUP = 'custom';

/** `onSelect` receives a chip's value, and `onChangeText` a typed one. */
const AgeGroupField = ({ sector, value, error, onSelect, onChangeText, onBlur }) => {
  const { t } = useTranslation();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const ageGroups = getAgeGroups(sector);
  const isCustom = hasChosenCustom || !ageGroups.includes(value);

  const selectOption = (option) => {
    setHasChosenCustom(option === CUSTOM_AGE_GROUP);
    if (option !== CUSTOM_AGE_GROUP) onSelect(option);
    else if (!isCustom) onSelect('');
  };

  return (
    <>
      <ChipGroup
        label={t('postJob.role.ageGroup')}
        options={[
          ...ageGroups.map((ageGroup) => ({ value: ageGroup, label: ageGroup })),
          { value: CUSTOM_AGE_GROUP, label: t('postJob.role.otherAgeGroup') },
        ]}
        value={isCustom ? CUSTOM_AGE_GROUP : value}
        onChange={selectOption}
      />
      {isCustom && (
        <TextField
          label={t('postJob.role.customAgeGroup')}
          placeholder={t(`postJob.role.ageGroupExamples.${sector}`)}
          value={value}
          error={error}
          maxLength={MAX_AGE_GROUP_LENGTH}
          autoFocus={hasChosenCustom}
          enterKeyHint="done"
          onChangeText={onChangeText}
          // Keeps the field open when the text passes through a suggested value.
          onFocus={() => setHasChosenCustom(true)}
          onBlur={onBlur}
        />
      )}
    </>
  );
};

export default AgeGroupField;
