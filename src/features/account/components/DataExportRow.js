import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import { useFileDownload } from '../../../common/hooks/useFileDownload';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useServices } from '../../../common/hooks/useServices';

const FILE_NAME = 'fantail-my-data.json';

const DataExportRow = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { fileCache } = useServices();
  const downloadFile = useFileDownload();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await fileCache.shareJson(await downloadFile('/me/export', FILE_NAME));
    },
  });

  return (
    <ListRow
      icon="download"
      title={t(isPending ? 'account.export.preparing' : 'account.export.title')}
      subtitle={!isOnline && t('app.offline.notice')}
      hasChevron={false}
      isDisabled={!isOnline || isPending}
      onPress={() => mutate()}
    />
  );
};

export default DataExportRow;
