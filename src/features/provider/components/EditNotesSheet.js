import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import MutationSheet from '../../../common/components/MutationSheet';
import { useDraft } from '../../../common/hooks/useDraft';
import { managementApi } from '../api/managementApi';
import { useSheetMutation } from '../hooks/useManagementMutations';
import NotesField from './NotesField';

const EditNotesSheet = ({ job, onClose }) => {
  const { t } = useTranslation();
  // Keeps unsaved text when the sheet is dismissed.
  const { draft, saveDraft, clearDraft } = useDraft(`jobNotes:${job.id}`);
  const { notes } = draft ?? job;
  const updateMutation = useSheetMutation(managementApi.updateNotes, {
    successMessage: t('manageJob.editNotes.done'),
    onClose: () => {
      onClose();
      clearDraft();
    },
  });

  return (
    <MutationSheet
      mutation={updateMutation}
      variables={{ jobId: job.id, notes }}
      title={t('manageJob.editNotes.action')}
      confirmLabel={t('manageJob.editNotes.confirm')}
      confirmVariant="primary"
      onClose={onClose}
    >
      <NotesField isInSheet value={notes} onChangeText={(text) => saveDraft({ notes: text })} />
      {notes !== job.notes && (
        <Button variant="text" label={t('manageJob.editNotes.revert')} onPress={clearDraft} />
      )}
    </MutationSheet>
  );
};

export default EditNotesSheet;
