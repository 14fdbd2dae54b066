import type { SimulatedBox } from '../simulatedBox';
import type { OsImages } from './osImages';

const HELPER_NAME = 'holo-reboot-other';

/** `rauc status`, and the helper that reboots into the other slot, whichever version that holds. */
export function installSlotPrograms({ machine, systemd }: SimulatedBox, images: OsImages): void {
  const findOtherImage = () => images.bootOrder.find((image) => image !== images.booted);

  machine.installProgram('rauc', () => {
    const otherStatus = findOtherImage()?.isBootable ? 'good' : 'bad';
    const status = {
      compatible: 'steamos-amd64',
      booted: 'A',
      boot_primary: images.bootOrder[0] === images.booted ? 'rootfs.0' : 'rootfs.1',
      slots: [
        { 'rootfs.0': { bootname: 'A', state: 'booted', boot_status: 'good' } },
        { 'verity.0': { bootname: null, state: 'active', boot_status: null } },
        { 'rootfs.1': { bootname: 'B', state: 'inactive', boot_status: otherStatus } },
        { 'rootfs.2': { bootname: 'dev', state: 'inactive', boot_status: 'bad' } },
      ],
    };
    return { stdout: JSON.stringify(status) };
  });

  machine.writeFile(`/usr/bin/holo-polkit-helpers/${HELPER_NAME}`, '');
  machine.installProgram(HELPER_NAME, () => {
    if (images.rollbackFault === 'command_fails') return { exitCode: 1 };
    images.selectImage(findOtherImage() ?? images.booted);
    return systemd.logind.requestPower('reboot');
  });
}
