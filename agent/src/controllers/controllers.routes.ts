import { bluetoothAddressSchema } from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestValue } from '../http/parseRequest';
import { BluetoothService } from './bluetooth.service';
import { createControllerReader } from './controllerReader';

export function createControllersRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const readControllers = createControllerReader(context.host);
  const bluetooth = new BluetoothService(context);
  const routes = new Hono<RouteEnvironment>();

  routes.get('/controllers', async (c) => {
    const controllers = (await readControllers()).map((controller) => ({
      ...controller,
      isOwnPad: context.playerNumbers.hasNumber(c.var.device.id, controller.playerNumber),
    }));
    return c.json({ controllers });
  });

  routes.get('/bluetooth', async (c) => c.json(await bluetooth.readState()));

  routes.post('/bluetooth/scan/start', async (c) => {
    await bluetooth.startScan(c.var.device);
    return c.json(await bluetooth.readState());
  });

  routes.post('/bluetooth/scan/stop', async (c) => {
    bluetooth.stopScan();
    return c.json(await bluetooth.readState());
  });

  routes.post('/bluetooth/pads/:address/pair', async (c) => {
    await bluetooth.pairPad(parseAddress(c.req.param('address')), c.var.device);
    return c.json(await bluetooth.readState());
  });

  routes.post('/bluetooth/pads/:address/connect', async (c) => {
    await bluetooth.connectPad(parseAddress(c.req.param('address')), c.var.device);
    return c.json(await bluetooth.readState());
  });

  routes.post('/bluetooth/pads/:address/forget', async (c) => {
    await bluetooth.forgetPad(parseAddress(c.req.param('address')), c.var.device);
    return c.json(await bluetooth.readState());
  });

  return routes;
}

function parseAddress(address: string): string {
  return parseRequestValue('address', address, bluetoothAddressSchema);
}
