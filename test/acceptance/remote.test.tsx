describe('boxRemote', () => void require('./remote/boxRemote.cases'));
describe('cecTv', () => void require('./remote/cecTv.cases'));
describe('remoteTarget', () => void require('./remote/remoteTarget.cases'));
describe('tvDetails', () => void require('./remote/tvDetails.cases'));
describe('tvPairing', () => void require('./remote/tvPairing.cases'));
describe('tvRemote', () => void require('./remote/tvRemote.cases'));
describe('tvTimeouts', () => void require('./remote/tvTimeouts.cases'));
