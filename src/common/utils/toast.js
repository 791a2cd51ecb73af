import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** `tone` is success, danger, warning or accent. Requires a mounted `ToastHost`. */
export const showToast = ({ tone = 'success', message }) => {
  Toast.show({ type: 'themed', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
};
