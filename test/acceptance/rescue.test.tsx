describe('actions', () => void require('./rescue/actions.cases'));
describe('attention', () => void require('./rescue/attention.cases'));
describe('blackScreen', () => void require('./rescue/blackScreen.cases'));
describe('logPaging', () => void require('./rescue/logPaging.cases'));
describe('logs', () => void require('./rescue/logs.cases'));
describe('report', () => void require('./rescue/report.cases'));
describe('sleep', () => void require('./rescue/sleep.cases'));
