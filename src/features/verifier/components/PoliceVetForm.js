import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Columns from '../../../common/components/Columns';
import DateField from '../../../common/components/DateField';
import TextField from '../../../common/components/TextField';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useToday } from '../../../common/hooks/useToday';
import { formatDateWithYear } from '../../../common/utils/formatters';
import { getFieldError, getTextFieldProps } from '../../../common/utils/forms';
import { createPoliceVetSchema, MAX_REFERENCE_LENGTH } from '../verifierSchemas';
import CheckResultChips from './CheckResultChips';

const PoliceVetForm = ({ title, review, check, decision, onRecord, onDirtyChange }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const hasFile = check.file !== null;
  const isUploadMissing = review.role === 'teacher' && !hasFile;

  const formik = useFormik({
    initialValues: { vetReference: check.vetReference ?? '', checkedAt: check.checkedAt },
    enableReinitialize: true,
    validationSchema: createPoliceVetSchema({ hasFile }),
    onSubmit: (values) => onRecord({ ...values, result: 'pass' }),
  });

  useEffect(() => {
    onDirtyChange(formik.dirty);
    return () => onDirtyChange(false);
  }, [formik.dirty, onDirtyChange]);

  // Only a pass is validated: an unreadable or wrong document has no date to enter.
  const recordResult = ({ result }) =>
    result === 'pass' ? formik.submitForm() : onRecord({ ...formik.values, result });

  return (
    <>
      {!isUploadMissing && (
        <Columns minColumnWidth={150}>
          <TextField
            {...getTextFieldProps(formik, 'vetReference')}
            label={t('verifier.checks.reference')}
            icon="key-outline"
            maxLength={MAX_REFERENCE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <DateField
            label={t('verifier.checks.date')}
            value={formik.values.checkedAt}
            maximumDate={today}
            formatValue={formatDateWithYear}
            error={getFieldError(formik, 'checkedAt')}
            onChange={(date) => formik.setFieldValue('checkedAt', date)}
          />
        </Columns>
      )}
      <CheckResultChips
        title={title}
        check={check}
        decision={decision}
        passDisabledReason={isUploadMissing ? t('verifier.checks.uploadMissing') : undefined}
        onRecord={recordResult}
      />
      {check.result === 'pass' && formik.dirty && (
        <Button
          variant="secondary"
          label={t('verifier.checks.save')}
          isDisabled={!isOnline || decision.isPending}
          onPress={formik.submitForm}
        />
      )}
    </>
  );
};

export default PoliceVetForm;
