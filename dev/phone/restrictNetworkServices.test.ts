import { createPhoneConditions } from './phoneConditions';
import { restrictNetworkServices } from './restrictNetworkServices';

const ADDRESS = { host: '127.0.1.10', port: 1, timeoutMs: 1000 };

function createServices() {
  const conditions = createPhoneConditions();
  const write = jest.fn();
  const connectTls = jest.fn().mockResolvedValue({ socket: { write } });
  const mdns = { browseServices: (_serviceType, onChange) => onChange([{ name: 'bazzite' }]) };
  const networkServices = { sockets: { connectTls }, openUdpSocket: jest.fn(), mdns };
  return { conditions, write, ...restrictNetworkServices(networkServices, conditions) };
}

describe.each(['isOffline', 'isLocalNetworkDenied'])('while %s', (conditionName) => {
  test('an open connection sends nothing', async () => {
    const { conditions, sockets, write } = createServices();
    const { socket } = await sockets.connectTls(ADDRESS);
    conditions.setState({ [conditionName]: true });

    socket.write(Uint8Array.of(1));

    expect(write).not.toHaveBeenCalled();
  });

  test('mDNS lists no service', () => {
    const { conditions, mdns } = createServices();
    const onChange = jest.fn();
    mdns.browseServices('armrest', onChange);

    conditions.setState({ [conditionName]: true });

    expect(onChange).toHaveBeenLastCalledWith([]);
  });

  test('no socket opens', async () => {
    const { conditions, sockets, openUdpSocket } = createServices();

    conditions.setState({ [conditionName]: true });

    await expect(sockets.connectTls(ADDRESS)).rejects.toThrow('unreachable');
    await expect(openUdpSocket()).rejects.toThrow('unreachable');
  });
});
