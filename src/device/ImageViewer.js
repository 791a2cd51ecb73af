import { useCallback, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';

import ImageViewerHeader, { viewerColors } from './ImageViewerHeader';

const ImageViewer = ({ uri, onClose }) => {
  const images = useMemo(() => [{ uri }], [uri]);
  const renderHeader = useCallback(() => <ImageViewerHeader onClose={onClose} />, [onClose]);

  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={0}
      backgroundColor={viewerColors.background}
      HeaderComponent={renderHeader}
      onRequestClose={onClose}
    />
  );
};

export default ImageViewer;
