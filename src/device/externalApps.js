import { Linking, Platform } from 'react-native';

const removeSeparators = (phone) => phone.replace(/[^\d+]/g, '');

const getDirectionsUrl = (address) =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${encodeURIComponent(address)}`
    : `geo:0,0?q=${encodeURIComponent(address)}`;

export const externalApps = {
  openPhoneCall: (phone) => Linking.openURL(`tel:${removeSeparators(phone)}`),
  openTextMessage: (phone) => Linking.openURL(`sms:${removeSeparators(phone)}`),
  openDirections: (address) => Linking.openURL(getDirectionsUrl(address)),
  openWebPage: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
