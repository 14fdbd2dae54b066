import '../../locales/i18n';
import { describeTvError } from './describeTvError';
import { TvError } from './tvError';

test.each([
  ['denied', 'webos', /^The request was declined on the TV/],
  ['denied', 'tizen', /^The TV has blocked this phone/],
  ['denied', 'googletv', /^Pairing was cancelled on the TV/],
  ['timed_out', 'webos', /^Nobody answered the TV's prompt in time/],
  ['timed_out', 'tizen', /^The TV's prompt ended without an answer/],
  ['timed_out', 'googletv', /^The code has expired/],
  ['power_on_failed', 'webos', /Turn on via Wi-Fi/],
  ['power_on_failed', 'tizen', /Power On with Mobile/],
  ['power_on_failed', 'googletv', /Network standby/],
  ['malformed_code', 'googletv', /^The code has six characters/],
])('describes %s on %s as %s', (errorCode, kind, expectedMessage) => {
  expect(describeTvError(new TvError(errorCode, 'Request failed'), kind)).toMatch(expectedMessage);
});
