/** Runs the test files in the order of their names, so the first runs on an unmodified guest. */
module.exports = class NameSequencer {
  sort(tests) {
    return [...tests].sort((a, b) => a.path.localeCompare(b.path));
  }

  // Jest calls this after a run; the order does not depend on earlier results.
  cacheResults() {}
};
