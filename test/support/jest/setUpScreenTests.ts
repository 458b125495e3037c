import './restrictIntl';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { databaseBridge } from '../../fakes/native/databaseBridge';

NativeModules.WMDatabaseBridge = databaseBridge;

// A fixed date after `RECORD_TIME`. `renderRouter` keeps the time of a clock that is already fake.
jest.useFakeTimers({ now: Date.UTC(2026, 5, 1, 12) });

// Measured on Jest's fake clock, which `findBy` and `waitFor` advance.
configure({ asyncUtilTimeout: 10_000 });

// The mock that react-native-worklets documents for Jest.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// jest-expo installs Expo's UTF-8-only TextDecoder, which the phone entry point also replaces.
globalThis.TextDecoder = TextDecoder;

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
