import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from '../../../common/components/ListRow';
import Sheet from '../../../common/components/Sheet';

const PHOTO_SOURCES = [
  { pickerMethod: 'takePhoto', icon: 'camera' },
  { pickerMethod: 'pickPhoto', icon: 'images' },
];
const DOCUMENT_SOURCES = [...PHOTO_SOURCES, { pickerMethod: 'pickDocument', icon: 'folder-open' }];

const UploadSourceSheet = ({ isPhoto, onSelect, ...sheetProps }) => {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <View>
        {(isPhoto ? PHOTO_SOURCES : DOCUMENT_SOURCES).map(({ pickerMethod, icon }) => (
          <ListRow
            key={pickerMethod}
            icon={icon}
            title={t(`account.upload.sources.${pickerMethod}`)}
            onPress={() => onSelect(pickerMethod)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default UploadSourceSheet;
