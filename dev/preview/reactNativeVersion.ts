import {Platform} from 'react-native';

// gifted-charts reads this when it is imported, and demands a gradient package unless the version is 0.87 or later.
Object.assign(Platform, {constants: {reactNativeVersion: {major: 0, minor: 89, patch: 1}}});
