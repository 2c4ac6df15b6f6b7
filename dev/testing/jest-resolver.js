const resolveWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PATTERN = /^(firebase|@firebase)(\/|$)/;

/** Resolves Firebase to its Node build, which can reach the emulators from a test. */
module.exports = function resolveModule(request, options) {
  const isFirebase = FIREBASE_PATTERN.test(request) || options.basedir.includes('firebase');
  return resolveWorklets(request, isFirebase ? { ...options, conditions: ['node', 'require', 'default'] } : options);
};
