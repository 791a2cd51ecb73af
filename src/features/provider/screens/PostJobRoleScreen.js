import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from '../../../common/components/Button';
import ChipGroup from '../../../common/components/ChipGroup';
import FieldErrorsNotice from '../../../common/components/FieldErrorsNotice';
import RowGroup from '../../../common/components/RowGroup';
import SwitchRow from '../../../common/components/SwitchRow';
import TextField from '../../../common/components/TextField';
import { formatSector, SECTORS } from '../../jobs/jobLabels';
import { getAgeGroups, getDefaultAgeGroup } from '../ageGroups';
import AgeGroupField from '../components/AgeGroupField';
import NotesField from '../components/NotesField';
import PostJobLayout from '../components/PostJobLayout';
import { useJobForm } from '../hooks/useJobDraft';
import { getRoleErrors, hasErrors } from '../jobSchemas';

const PostJobRoleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { values, saveRole } = useJobForm();
  const [touched, setTouched] = useState({});
  const errors = getRoleErrors(values);

  const getInputProps = (name) => ({
    value: values[name],
    error: touched[name] ? errors[name] : undefined,
    onChangeText: (text) => saveRole({ [name]: text, hasTypedText: true }),
    onBlur: () => setTouched({ ...touched, [name]: true }),
  });

  const changeSector = (sector) => {
    const isSuggestedAgeGroup = getAgeGroups(values.sector).includes(values.ageGroup);
    const shouldReset = isSuggestedAgeGroup && sector !== values.sector;
    saveRole({ sector, ageGroup: shouldReset ? getDefaultAgeGroup(sector) : values.ageGroup });
  };

  const openNextStep = () => {
    setTouched({ ageGroup: true, hourlyRate: true });
    Keyboard.dismiss();
    if (hasErrors(errors)) return;

    saveRole();
    navigation.navigate('PostJobReview');
  };

  const footer = (
    <>
      {Object.keys(touched).some((name) => errors[name]) && <FieldErrorsNotice />}
      <Button label={t('postJob.next')} onPress={openNextStep} />
    </>
  );

  return (
    <PostJobLayout step="role" footer={footer}>
      <ChipGroup
        label={t('postJob.role.sector')}
        options={SECTORS.map((sector) => ({ value: sector, label: formatSector(sector) }))}
        value={values.sector}
        onChange={changeSector}
      />
      <AgeGroupField
        {...getInputProps('ageGroup')}
        sector={values.sector}
        onSelect={(ageGroup) => saveRole({ ageGroup })}
      />
      <RowGroup>
        <SwitchRow
          icon="school"
          title={t('postJob.role.qualified')}
          subtitle={t('postJob.role.qualifiedHint')}
          value={values.qualifiedRequired}
          onChange={(qualifiedRequired) => saveRole({ qualifiedRequired })}
        />
      </RowGroup>
      <TextField
        {...getInputProps('hourlyRate')}
        label={t('postJob.role.hourlyRate')}
        icon="cash-outline"
        placeholder={t('postJob.role.hourlyRatePlaceholder')}
        inputMode="decimal"
        enterKeyHint="done"
      />
      <NotesField {...getInputProps('notes')} />
    </PostJobLayout>
  );
};

export default PostJobRoleScreen;
