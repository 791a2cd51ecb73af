import { Image, Modal, StyleSheet, View } from 'react-native';

import ImageViewerHeader, { viewerColors } from '../../src/device/ImageViewerHeader';

const FakeImageViewer = ({ uri, onClose }) => (
  <Modal aria-label="Image viewer" onRequestClose={onClose}>
    <View style={styles.viewer}>
      <ImageViewerHeader onClose={onClose} />
      <Image
        aria-label="Full-size image"
        source={{ uri }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: viewerColors.background },
  image: { flex: 1 },
});

export default FakeImageViewer;
