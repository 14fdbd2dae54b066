const { default: Sequencer } = require('@jest/test-sequencer');

function listSuitesIn(suites, directory) {
  return suites.filter(({ path }) => path.includes(`/${directory}/`));
}

/**
 * Without cached durations Jest starts the largest files first, but the longest suites are small.
 * One acceptance suite of each preset fills the transform cache while the other workers run the
 * integration suites. The other acceptance suites follow, and the short unit suites come last.
 */
module.exports = class LongSuitesFirstSequencer extends Sequencer {
  sort(suites) {
    const sortedSuites = super.sort(suites);
    const acceptanceSuites = listSuitesIn(sortedSuites, 'test/acceptance');
    const firstSuitesOfPresets = acceptanceSuites.filter(
      (suite) => suite === acceptanceSuites.find(({ context }) => context === suite.context),
    );
    return [
      ...new Set([
        ...firstSuitesOfPresets,
        ...listSuitesIn(sortedSuites, 'test/integration'),
        ...acceptanceSuites,
        ...sortedSuites,
      ]),
    ];
  }
};
