describe('actions', () => void require('./rescue/actions.cases'));
describe('blackScreen', () => void require('./rescue/blackScreen.cases'));
describe('logPaging', () => void require('./rescue/logPaging.cases'));
describe('logs', () => void require('./rescue/logs.cases'));
describe('sleep', () => void require('./rescue/sleep.cases'));
