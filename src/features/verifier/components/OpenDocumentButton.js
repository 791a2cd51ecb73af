import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import { useDocumentViewer } from '../../account/hooks/useDocumentViewer';

/** Downloads `file` on every press and never before, because the server audits each download. */
const OpenDocumentButton = ({ title, file }) => {
  const { t } = useTranslation();
  const { openDocument, isOpening, viewer } = useDocumentViewer();

  return (
    <>
      <Button
        variant="text"
        label={t('verifier.checks.open')}
        accessibilityLabel={t('verifier.checks.openLabel', { title })}
        isLoading={isOpening}
        onPress={() => openDocument(file)}
      />
      {viewer}
    </>
  );
};

export default OpenDocumentButton;
