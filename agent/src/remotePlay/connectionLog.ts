import { parseLogTimestamp } from '../steam/formats/contentLog';

const EVENT_PATTERN =
  /^\[(\d{4}-\d\d-\d\d \d\d:\d\d:\d\d)\] Client (\d+) \(.*\) (connected|disconnected)\b/gm;

export interface ConnectionEvent {
  isConnected: boolean;
  timeMs: number;
}

/** Parses `logs/remote_connections.txt` into the last event by client id. Its times are local. */
export function parseConnectionLog(bytes: Buffer): Map<string, ConnectionEvent> {
  const events = new Map<string, ConnectionEvent>();
  for (const [, timestamp = '', clientId = '', verb] of bytes.toString().matchAll(EVENT_PATTERN)) {
    events.set(clientId, {
      isConnected: verb === 'connected',
      timeMs: parseLogTimestamp(timestamp),
    });
  }
  return events;
}
