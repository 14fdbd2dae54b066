export { stopGuest as default } from './qemuGuest';
