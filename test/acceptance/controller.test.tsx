describe('boxControllers', () => void require('./controller/boxControllers.cases'));
describe('controller', () => void require('./controller/controller.cases'));
describe('controllerRelease', () => void require('./controller/controllerRelease.cases'));
describe('diagnostics', () => void require('./controller/diagnostics.cases'));
describe('gamepadSurface', () => void require('./controller/gamepadSurface.cases'));
describe('keyboard', () => void require('./controller/keyboard.cases'));
describe('largePad', () => void require('./controller/largePad.cases'));
describe('screenCapture', () => void require('./controller/screenCapture.cases'));
