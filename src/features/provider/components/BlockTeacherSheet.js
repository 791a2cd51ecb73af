import { useTranslation } from 'react-i18next';

import MutationSheet from '../../../common/components/MutationSheet';
import { showToast } from '../../../common/utils/toast';
import { useSetPreference } from '../hooks/useTeacherPreferences';

const BlockTeacherSheet = ({ teacher, onClose }) => {
  const { t } = useTranslation();
  const name = teacher.displayName;
  const blockMutation = useSetPreference({
    meta: { showsErrorInline: true },
    onSuccess: () => {
      showToast({ message: t('provider.block.done', { name }) });
      onClose();
    },
  });

  return (
    <MutationSheet
      mutation={blockMutation}
      variables={{ teacherId: teacher.id, preference: 'blocked' }}
      title={t('provider.block.title', { name })}
      message={t('provider.block.message')}
      confirmLabel={t('provider.block.confirm')}
      onClose={onClose}
    />
  );
};

export default BlockTeacherSheet;
