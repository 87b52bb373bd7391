import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// jest-expo's native mock lacks the Android haptics method.
jest.mock('expo-haptics');
// A phone hides the content of a hidden Activity with `display: none`. The test renderer does not.
jest.mock('react', () => {
  const react = jest.requireActual('react');
  function Activity(props) {
    const style = { display: props.mode === 'hidden' ? 'none' : 'contents' };
    return react.createElement('View', { style }, react.createElement(react.Activity, props));
  }
  return { ...react, Activity };
});

setUpTests();
