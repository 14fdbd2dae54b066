describe('boxStatus', () => void require('./boxes/boxStatus.cases'));
describe('dashboard', () => void require('./boxes/dashboard.cases'));
describe('fleet', () => void require('./boxes/fleet.cases'));
describe('polling', () => void require('./boxes/polling.cases'));
describe('pollRenders', () => void require('./boxes/pollRenders.cases'));
describe('powerStates', () => void require('./boxes/powerStates.cases'));
describe('wake', () => void require('./boxes/wake.cases'));
describe('watchedServices', () => void require('./boxes/watchedServices.cases'));
