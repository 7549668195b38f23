import 'expo-router/testing-library';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

// jest-expo's native module mocks return no value where these return one.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// expo-video has no Jest mock, and fails at import without its native module.
jest.mock('expo-video', () => jest.requireActual('../videos/fakeExpoVideo'));

// Jest has no layout engine, so FlashList is told that it is 900 points high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});
