const { default: DefaultSequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/** Renders the whole app. */
const FIRST_TEST_PATH = require.resolve('../../app/app.test.tsx');

/** One worker compiles the app into the shared cache while the others run the node tests, which need little of it. */
module.exports = class CompileOnceSequencer extends DefaultSequencer {
  sort(tests) {
    const [screenTests, nodeTests] = partition(super.sort(tests), (test) => test.path.endsWith('.tsx'));
    const firstTest = screenTests.find((test) => test.path === FIRST_TEST_PATH);
    const [firstTests, otherScreenTests] = partition(screenTests, (test) => test === firstTest);
    return [...firstTests, ...nodeTests, ...otherScreenTests];
  }
};
