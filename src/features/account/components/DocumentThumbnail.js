import { Image, StyleSheet, View } from 'react-native';

import Icon from '../../../common/components/Icon';
import { useLocalFile } from '../../../common/hooks/useLocalFile';
import { radius, sizes, useTheme } from '../../../theme';
import { getCacheFileName, isImageFile } from '../files';

const DocumentThumbnail = ({ file }) => {
  const { colors } = useTheme();
  const isImage = isImageFile(file);
  const { data: uri } = useLocalFile(isImage ? file.id : null, getCacheFileName(file));

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentSoft }]}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isImage ? 'image' : 'document-text'} size={26} color="accent" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});

export default DocumentThumbnail;
