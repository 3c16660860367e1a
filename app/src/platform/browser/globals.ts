/** Defines what React Native's libraries expect and react-native-web lacks. Import it first. */
import { Platform } from 'react-native';

Object.assign(globalThis, { global: globalThis });

// react-native-gifted-charts reads the version as it loads.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 89, patch: 1 } } });
