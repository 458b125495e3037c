import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

// Measured on Jest's fake clock, which `findBy` and `waitFor` advance.
configure({ asyncUtilTimeout: 10_000 });

// The mock that react-native-worklets documents for Jest.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Jest has no layout engine, so FlashList gets fixed sizes, as in its own jestSetup.js. That file
// cannot be used: it refers to a `RecyclerView` export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// jest-expo installs Expo's UTF-8-only TextDecoder, which the phone entry point also replaces.
globalThis.TextDecoder = TextDecoder;
