import { addGuestPhone, expireGuests, showGuestCode } from '../phone/otherPhones';
import { LARGE_FONT_SCALE, type PhoneConditions } from '../phone/phoneConditions';
import type { SimulatedHome } from '../simulatedHome';
import type { Control, ControlSection } from './control.types';

const DAY_MS = 24 * 60 * 60 * 1000;

export function buildPhoneSection(home: SimulatedHome): ControlSection {
  const { conditions, network } = home;
  const current = conditions.getState();

  function buildControl(label: string, changes: Partial<PhoneConditions>): Control {
    return { label, runControl: () => conditions.setState(changes) };
  }

  function buildToggle(name: keyof PhoneConditions, setLabel: string, clearLabel: string): Control {
    return buildControl(current[name] ? clearLabel : setLabel, { [name]: !current[name] });
  }

  return {
    title: 'Phone',
    statusFields: {
      'Clock offset': `${current.clockOffsetMs / DAY_MS} days`,
      'Next purchase': current.nextPurchaseOutcome,
    },
    controls: [
      {
        label: 'Fresh install',
        runControl: () => conditions.setState({ installedAtMs: Date.now(), clockOffsetMs: 0 }),
      },
      current.fontScale === 1
        ? buildControl('Use large text', { fontScale: LARGE_FONT_SCALE })
        : buildControl('Use regular text', { fontScale: 1 }),
      buildToggle('isOffline', 'Go offline', 'Go online'),
      {
        label: network.isMdnsBlocked ? 'Unblock mDNS' : 'Block mDNS',
        runControl: () => network.setMdnsBlocked(!network.isMdnsBlocked),
      },
      buildToggle('isCameraDenied', 'Deny camera', 'Allow camera'),
      { label: 'Show a guest code to the camera', runControl: () => showGuestCode(home) },
      { label: 'Add a guest from another phone', runControl: () => addGuestPhone(home) },
      { label: 'Expire guests', runControl: () => expireGuests(home) },
      buildToggle('isLocalNetworkDenied', 'Deny local network', 'Allow local network'),
      buildToggle('isBroadcastRefused', 'Refuse broadcasts', 'Allow broadcasts'),
      buildToggle('isDatabaseFailing', 'Break database', 'Repair database'),
      buildToggle('isKeychainFailing', 'Break keychain', 'Repair keychain'),
      buildToggle('isDatabaseHung', 'Hang database', 'Resume database'),
      buildToggle('isKeychainHung', 'Hang keychain', 'Resume keychain'),
      buildControl('Advance clock 1 day', { clockOffsetMs: current.clockOffsetMs + DAY_MS }),
      buildControl('Advance clock 8 days', { clockOffsetMs: current.clockOffsetMs + 8 * DAY_MS }),
      buildControl('Reset clock', { clockOffsetMs: 0 }),
      buildToggle('isStoreUnavailable', 'Make store unavailable', 'Make store available'),
      buildToggle('isStoreHung', 'Hang store', 'Resume store'),
      buildToggle('hasPriorPurchase', 'Add prior purchase', 'Remove prior purchase'),
      buildControl('Next purchase succeeds', { nextPurchaseOutcome: 'unlocked' }),
      buildControl('Next purchase is cancelled', { nextPurchaseOutcome: 'cancelled' }),
      buildControl('Next purchase is pending', { nextPurchaseOutcome: 'pending' }),
    ],
  };
}
