import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import MutationSheet from '../../../common/components/MutationSheet';
import TextField from '../../../common/components/TextField';

const PRESET_KEYS = ['illness', 'family', 'transport', 'other'];
// With the longest preset, this stays within the API's 500 characters for `reason`.
const MAX_MESSAGE_LENGTH = 400;

/**
 * Confirms giving up an invitation, application or booking, as `kind` says. Only an invitation can
 * be given up without a reason.
 */
const ReasonSheet = ({ job, kind, mutation, isOpen, onClose }) => {
  const { t } = useTranslation();
  const [preset, setPreset] = useState(null);
  const [message, setMessage] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const presets = PRESET_KEYS.map((key) => t(`teacher.reasonSheet.presets.${key}`));
  const reason = [preset, message.trim()].filter(Boolean).join(': ') || null;
  const isReasonRequired = kind !== 'invitation';
  const isReasonMissing = isReasonRequired && reason === null;

  const submitReason = () => {
    setHasSubmitted(true);
    if (isReasonMissing) return;
    mutation.mutate(
      { applicationId: job.teacherView.application.id, reason },
      { onSuccess: onClose },
    );
  };

  return (
    <MutationSheet
      mutation={mutation}
      isOpen={isOpen}
      onClose={onClose}
      title={t(`teacher.reasonSheet.${kind}.title`)}
      message={t(`teacher.reasonSheet.${kind}.message`, { organisation: job.organisation.name })}
      confirmLabel={t(`teacher.reasonSheet.${kind}.confirm`)}
      onConfirm={submitReason}
    >
      <ChipGroup
        label={t(
          isReasonRequired ? 'teacher.reasonSheet.label' : 'teacher.reasonSheet.optionalLabel',
        )}
        options={presets.map((label) => ({ value: label, label }))}
        value={preset}
        onChange={setPreset}
        error={hasSubmitted && isReasonMissing ? t('teacher.reasonSheet.required') : undefined}
      />
      <TextField
        isInSheet
        multiline
        label={t('teacher.reasonSheet.messageLabel')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={message}
        onChangeText={setMessage}
      />
    </MutationSheet>
  );
};

export default ReasonSheet;
