import { randomUUID } from 'node:crypto';

import { useState } from 'react';
import { Image, Pressable, TextInput, View } from 'react-native';

/** Type the value into the field labelled `title`, then press Done. */
const FakeDateTimePicker = ({ title, value, onConfirm, onCancel }) => {
  const [text, setText] = useState(value);

  return (
    <View testID="date-time-picker">
      <TextInput testID="date-time-value" aria-label={title} value={text} onChangeText={setText} />
      <Pressable role="button" aria-label="Cancel" onPress={() => onCancel()} />
      <Pressable role="button" aria-label="Done" onPress={() => onConfirm(text)} />
    </View>
  );
};

const FakeImageViewer = ({ uri, onClose }) => (
  <View>
    <Image aria-label="Enlarged image" source={{ uri }} />
    <Pressable role="button" aria-label="Close" onPress={() => onClose()} />
  </View>
);

const createEmitter = () => {
  const listeners = new Set();

  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

const createAsyncMock = (value) => jest.fn().mockResolvedValue(value);

const createPickerMock = (name, type) =>
  createAsyncMock({ status: 'picked', file: { uri: `file:///${name}`, name, type, size: 2048 } });

const createFakeTokenStore = () => {
  let storedToken = null;

  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
};

const createFakeConnectivity = () => {
  const changes = createEmitter();
  let isOnline = true;

  return {
    refreshStatus: createAsyncMock(),
    subscribe: (listener) => {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setIsOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
};

const createFakePushGateway = () => {
  const presses = createEmitter();

  return {
    register: createAsyncMock('installation-token'),
    unregister: createAsyncMock(),
    getPermissionStatus: createAsyncMock('granted'),
    displayNotification: createAsyncMock(true),
    getInitialPress: createAsyncMock(null),
    subscribeToPresses: presses.subscribe,
    emitPress: presses.emit,
  };
};

/**
 * The `Services` contract as Jest mocks that succeed. Tests raise device events with
 * `connectivity.setIsOnline` and `pushGateway.emitPress`.
 */
export const createFakeServices = (overrides) => ({
  apiUrl: 'https://api.fantail.test',
  appVersion: '1.0.0',
  createUuid: jest.fn(() => randomUUID()),
  hideSplashScreen: jest.fn(),
  tokenStore: createFakeTokenStore(),
  crashReporter: { setUserId: jest.fn(), captureError: jest.fn() },
  connectivity: createFakeConnectivity(),
  haptics: { playSuccess: jest.fn() },
  location: {
    getCurrentPoint: createAsyncMock({ status: 'located', point: { lat: -36.85, lng: 174.74 } }),
  },
  filePicker: {
    takePhoto: createPickerMock('camera.jpg', 'image/jpeg'),
    pickPhoto: createPickerMock('photo.jpg', 'image/jpeg'),
    pickDocument: createPickerMock('document.pdf', 'application/pdf'),
    createUploadForm: createAsyncMock(new FormData()),
  },
  fileCache: {
    downloadFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
    openPdf: createAsyncMock(),
    shareCsv: createAsyncMock(),
    shareJson: createAsyncMock(),
    deleteFiles: createAsyncMock(),
  },
  pushGateway: createFakePushGateway(),
  calendar: { addEvents: createAsyncMock('added') },
  externalApps: {
    openPhoneCall: createAsyncMock(),
    openTextMessage: createAsyncMock(),
    openDirections: createAsyncMock(),
    openWebPage: createAsyncMock(),
    openSettings: createAsyncMock(),
  },
  DateTimePicker: FakeDateTimePicker,
  ImageViewer: FakeImageViewer,
  SheetTextInput: TextInput,
  ...overrides,
});
