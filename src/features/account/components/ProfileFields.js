import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Checkbox from '../../../common/components/Checkbox';
import ChipGroup from '../../../common/components/ChipGroup';
import SliderField from '../../../common/components/SliderField';
import TextField from '../../../common/components/TextField';
import WeekdayPicker from '../../../common/components/WeekdayPicker';
import { getFieldError, getTextFieldProps } from '../../../common/utils/forms';
import { formatSector, SECTORS } from '../../jobs/jobLabels';
import { formatOrganisationType, formatQualification } from '../profileLabels';
import LocalityField from './LocalityField';
import UploadField from './UploadField';

const createOptions = (values, formatLabel) =>
  values.map((value) => ({ value, label: formatLabel(value) }));

/** Renders the control of each field in `schema`. */
const ProfileFields = ({ formik, schema }) => {
  const { t } = useTranslation();

  const getLabelProps = (name) => ({
    label: t(`account.fields.${name}.label`),
    hint: t(`account.fields.${name}.hint`, { defaultValue: '' }),
  });
  const bindText = (name) => ({
    ...getLabelProps(name),
    ...getTextFieldProps(formik, name),
    autoCapitalize: 'words',
    autoCorrect: false,
  });
  const bindValue = (name) => ({
    ...getLabelProps(name),
    value: formik.values[name],
    error: getFieldError(formik, name),
    onChange: (value) => formik.setFieldValue(name, value),
  });

  const controls = {
    displayName: <TextField {...bindText('displayName')} maxLength={100} autoComplete="name" />,
    phone: <TextField {...bindText('phone')} maxLength={40} inputMode="tel" autoComplete="tel" />,
    photo: <UploadField {...bindValue('photo')} isPhoto />,
    jobTitle: <TextField {...bindText('jobTitle')} maxLength={60} />,
    sectors: (
      <ChipGroup
        {...bindValue('sectors')}
        options={createOptions(SECTORS, formatSector)}
        isMultiple
      />
    ),
    qualified: (
      <ChipGroup
        {...bindValue('qualified')}
        options={createOptions([true, false], formatQualification)}
      />
    ),
    registrationNo: (
      <TextField {...bindText('registrationNo')} maxLength={30} autoCapitalize="characters" />
    ),
    homeLocality: <LocalityField {...bindValue('homeLocality')} />,
    radiusKm: (
      <SliderField
        {...bindValue('radiusKm')}
        minimumValue={5}
        maximumValue={50}
        formatValue={(distance) => t('common.units.kilometres', { distance })}
      />
    ),
    availableDays: <WeekdayPicker {...bindValue('availableDays')} />,
    organisationName: <TextField {...bindText('organisationName')} maxLength={100} />,
    organisationType: (
      <ChipGroup
        {...bindValue('organisationType')}
        options={createOptions(['ece', 'school'], formatOrganisationType)}
      />
    ),
    licenceNo: <TextField {...bindText('licenceNo')} maxLength={40} autoCapitalize="characters" />,
    organisationLocality: <LocalityField {...bindValue('organisationLocality')} />,
    address: <TextField {...bindText('address')} maxLength={200} autoComplete="street-address" />,
    arrivalInstructions: (
      <TextField
        {...bindText('arrivalInstructions')}
        maxLength={1000}
        multiline
        autoCapitalize="sentences"
        autoCorrect
      />
    ),
    idDocument: <UploadField {...bindValue('idDocument')} />,
    policeVetDocument: <UploadField {...bindValue('policeVetDocument')} />,
    vettingConsent: <Checkbox {...bindValue('vettingConsent')} />,
  };

  return Object.keys(schema.fields).map((name) => <Fragment key={name}>{controls[name]}</Fragment>);
};

export default ProfileFields;
