export { startGuest as default } from './qemuGuest';
