import { isDeepStrictEqual } from 'node:util';
import type { Packet, Question, SrvAnswer, StringAnswer, TxtAnswer } from 'dns-packet';
import type { ServiceAdvertisement } from '../linuxHost.types';

const RECORD_TTL_S = 120;
const SERVICE_TYPE_LIST_NAME = '_services._dns-sd._udp.local';

export type ServiceRecord = StringAnswer | SrvAnswer | TxtAnswer;

/** The DNS-SD records (RFC 6763) of the service, for an interface that has `addresses`. */
export function buildServiceRecords(
  { name, type, port, txt }: ServiceAdvertisement,
  addresses: string[],
): ServiceRecord[] {
  const typeName = `_${type}._tcp.local`;
  const instanceName = `${name}.${typeName}`;
  // `<hostname>.local` belongs to the system's own responder, and a second box can claim it too.
  // The service name is unique, so it serves as the target and needs no probe.
  const target = `${name}.local`;
  const txtStrings = Object.entries(txt).map(([key, value]) => Buffer.from(`${key}=${value}`));
  // The cache-flush bit makes a record replace the cached ones that have its name and type.
  const records: ServiceRecord[] = [
    { type: 'PTR', name: SERVICE_TYPE_LIST_NAME, data: typeName },
    { type: 'PTR', name: typeName, data: instanceName },
    {
      type: 'SRV',
      name: instanceName,
      flush: true,
      data: { priority: 0, weight: 0, port, target },
    },
    { type: 'TXT', name: instanceName, flush: true, data: txtStrings },
    ...addresses.map((data): ServiceRecord => ({ type: 'A', name: target, flush: true, data })),
  ];
  return records.map((record) => ({ ...record, ttl: RECORD_TTL_S }));
}

/** A TTL of 0 deletes a record from caches. The service type stays, as another box can share it. */
export function buildGoodbyeRecords(records: ServiceRecord[]): ServiceRecord[] {
  return records
    .filter(({ name }) => name !== SERVICE_TYPE_LIST_NAME)
    .map((record) => ({ ...record, ttl: 0 }));
}

/** The records that `query` asks for and does not list as known answers. */
export function selectAnswers(records: ServiceRecord[], query: Packet): ServiceRecord[] {
  return records.filter(
    (record) =>
      query.questions?.some((question) => matchesQuestion(record, question)) &&
      !isKnownAnswer(record, query),
  );
}

function matchesQuestion(record: ServiceRecord, { name, type }: Question): boolean {
  return name.toLowerCase() === record.name.toLowerCase() && [record.type, 'ANY'].includes(type);
}

/** RFC 6762, section 7.1: a known answer counts while it has at least half of its TTL left. */
function isKnownAnswer(record: ServiceRecord, { answers = [] }: Packet): boolean {
  return answers.some(
    (answer) =>
      answer.type === record.type &&
      answer.name === record.name &&
      isDeepStrictEqual(answer.data, record.data) &&
      (answer.ttl ?? 0) >= RECORD_TTL_S / 2,
  );
}
