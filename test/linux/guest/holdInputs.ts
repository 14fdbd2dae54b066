// A phone in a process of its own, which holds a button and a stick until a test kills it.
import { openInputChannel, pairPhone } from './guestAgent';

async function holdInputs(): Promise<void> {
  const channel = await openInputChannel(await pairPhone());
  // The status changes at each heartbeat, so the inputs are held again after a reconnect.
  channel.statusStore.subscribe(() => {
    channel.setButton('Y', true);
    channel.setAxes({ RX: 1 });
  });
}

// The IPC channel closes when the test process ends, however it ends.
process.once('disconnect', () => process.exit());
void holdInputs();
