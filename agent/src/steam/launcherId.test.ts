import fc from 'fast-check';
import { computeLauncherId, findLauncherId } from './launcherId';

const launcherIds = fc.array(fc.string()).map(computeLauncherId);

test.each(['', '"'])('finds any id in arguments that are quoted with %j', (quote) => {
  const property = fc.property(launcherIds, (launcherId) => {
    const words = ['/bin/agent', 'run-launcher', launcherId].map((word) => quote + word + quote);

    expect(findLauncherId(words.join(' '))).toBe(launcherId);
  });

  fc.assert(property, { seed: 1 });
});

test('ignores an id that is truncated at any character', () => {
  const property = fc.property(launcherIds, fc.nat(15), (launcherId, length) => {
    expect(findLauncherId(`/bin/agent run-launcher ${launcherId.slice(0, length)}`)).toBeNull();
  });

  fc.assert(property, { seed: 1 });
});
