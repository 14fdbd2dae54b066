describe('accessibility', () => void require('./app/accessibility.cases'));
describe('doubleTap', () => void require('./app/doubleTap.cases'));
describe('guests', () => void require('./app/guests.cases'));
describe('pinPairing', () => void require('./app/pinPairing.cases'));
describe('qrPairing', () => void require('./app/qrPairing.cases'));
describe('recovery', () => void require('./app/recovery.cases'));
describe('settings', () => void require('./app/settings.cases'));
describe('trial', () => void require('./app/trial.cases'));
