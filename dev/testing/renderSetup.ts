import {configure} from '@testing-library/react-native';

// The first render of a test file also loads the React Native modules that it uses.
configure({asyncUtilTimeout: 10_000});
