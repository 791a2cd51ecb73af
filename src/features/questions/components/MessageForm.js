import { useIsMutating } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import TextField from '../../../common/components/TextField';
import { useDraft } from '../../../common/hooks/useDraft';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getErrorMessage } from '../../../common/utils/errors';
import { getTextFieldProps } from '../../../common/utils/forms';
import { useQuestionMutation } from '../hooks/useQuestions';

/** The form of a question or an answer. Its text stays in the draft `draftName` until it is sent. */
const MessageForm = ({
  jobId,
  draftName,
  initialText = '',
  schema,
  submitLabel,
  sendText,
  onSent,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { draft, saveDraft, clearDraft } = useDraft(draftName);
  const mutationKey = ['sendMessage', draftName];
  // Includes a request from before the sheet was closed and reopened.
  const isSending = useIsMutating({ mutationKey }) > 0;
  const sendMessage = useQuestionMutation(jobId, {
    mutationKey,
    // Clears the draft here because the sheet can be closed before the response arrives.
    mutationFn: (text) => sendText(text).then(clearDraft),
    meta: { showsErrorInline: true },
  });

  const formik = useFormik({
    initialValues: draft ?? { text: initialText },
    validationSchema: schema,
    onSubmit: (values) => sendMessage.mutate(schema.cast(values).text, { onSuccess: onSent }),
  });

  const changeText = (text) => {
    saveDraft({ text });
    formik.setFieldValue('text', text);
  };

  return (
    <>
      <TextField
        {...getTextFieldProps(formik, 'text')}
        {...fieldProps}
        isInSheet
        multiline
        onChangeText={changeText}
      />
      {sendMessage.isError && <Notice tone="danger" message={getErrorMessage(sendMessage.error)} />}
      <OfflineNotice message={t('questions.offlineDraft')} />
      <Button
        label={submitLabel}
        isLoading={isSending}
        isDisabled={!isOnline}
        onPress={formik.submitForm}
      />
    </>
  );
};

export default MessageForm;
