import { noop } from 'es-toolkit';
import { AccessibilityInfo, Appearance } from 'react-native';

// react-native-web lacks these methods. On a phone they are defined, so nothing is replaced.
AccessibilityInfo.announceForAccessibilityWithOptions ??= noop;
AccessibilityInfo.sendAccessibilityEvent ??= noop;
Appearance.setColorScheme ??= noop;
