import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = 3000;

const getExpoHostname = () =>
  Platform.OS === 'web'
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;

export const getApiUrl = () =>
  process.env.EXPO_PUBLIC_API_URL || `http://${getExpoHostname()}:${API_PORT}`;
