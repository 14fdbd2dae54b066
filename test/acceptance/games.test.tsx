describe('gameCovers', () => void require('./games/gameCovers.cases'));
describe('gameLibrary', () => void require('./games/gameLibrary.cases'));
describe('launchers', () => void require('./games/launchers.cases'));
describe('nowPlaying', () => void require('./games/nowPlaying.cases'));
describe('oneTapPlay', () => void require('./games/oneTapPlay.cases'));
describe('remotePlay', () => void require('./games/remotePlay.cases'));
