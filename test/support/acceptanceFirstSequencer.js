const { default: Sequencer } = require('@jest/test-sequencer');

function isAcceptanceSuite({ path }) {
  return path.includes('/test/acceptance/');
}

/** Without cached durations Jest starts the largest files first, but the longest suites are small. */
module.exports = class AcceptanceFirstSequencer extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((first, second) => isAcceptanceSuite(second) - isAcceptanceSuite(first));
  }
};
