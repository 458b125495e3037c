const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isUnitTest = ({ context }) => context.config.displayName.name === 'unit';

/** Starts the slow files first. Without timings from an earlier run, Jest orders by file size. */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => isUnitTest(first) - isUnitTest(second));
  }
};
