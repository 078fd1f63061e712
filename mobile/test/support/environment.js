const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's own networking within reach, before Expo's runtime replaces those globals with stubs. */
module.exports = class extends NativeEnvironment {
  constructor(...settings) {
    super(...settings);
    this.global.node = { fetch, FormData, Blob, TextDecoder };
  }
};
