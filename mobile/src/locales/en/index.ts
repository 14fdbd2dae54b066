import actions from './actions.json';
import box from './box.json';
import boxSetup from './boxSetup.json';
import common from './common.json';
import controller from './controller.json';
import controllers from './controllers.json';
import dashboard from './dashboard.json';
import diagnosis from './diagnosis.json';
import diagnostics from './diagnostics.json';
import errors from './errors.json';
import fleet from './fleet.json';
import games from './games.json';
import guest from './guest.json';
import launchers from './launchers.json';
import logs from './logs.json';
import pairing from './pairing.json';
import phones from './phones.json';
import play from './play.json';
import power from './power.json';
import purchase from './purchase.json';
import recovery from './recovery.json';
import remote from './remote.json';
import remotePlay from './remotePlay.json';
import report from './report.json';
import screenCapture from './screenCapture.json';
import services from './services.json';
import settings from './settings.json';
import storage from './storage.json';
import tabs from './tabs.json';
import tv from './tv.json';
import uncleanShutdown from './uncleanShutdown.json';
import updateAgent from './updateAgent.json';
import wake from './wake.json';
import welcome from './welcome.json';

export const ENGLISH_STRINGS = {
  actions,
  box,
  boxSetup,
  common,
  controller,
  controllers,
  dashboard,
  diagnosis,
  diagnostics,
  errors,
  fleet,
  games,
  guest,
  launchers,
  logs,
  pairing,
  phones,
  play,
  power,
  purchase,
  recovery,
  remote,
  remotePlay,
  report,
  screenCapture,
  services,
  settings,
  storage,
  tabs,
  tv,
  uncleanShutdown,
  updateAgent,
  wake,
  welcome,
};
