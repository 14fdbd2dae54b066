import { PAIRING_CODE_LENGTH } from './pairingSecret';
import type { ProtobufFields } from './protobuf';

export const PAIRING_FIELD = {
  protocolVersion: 1,
  status: 2,
  request: 10,
  requestAck: 11,
  options: 20,
  configuration: 30,
  configurationAck: 31,
  secret: 40,
  secretAck: 41,
};
const REQUEST_FIELD = { serviceName: 1, clientName: 2 };
const OPTIONS_FIELD = { inputEncodings: 1, preferredRole: 3 };
const CONFIGURATION_FIELD = { encoding: 1, clientRole: 2 };
const ENCODING_FIELD = { type: 1, symbolLength: 2 };
const SECRET_FIELD = { secret: 1 };

export const STATUS_OK = 200;
export const STATUS_BAD_SECRET = 402;
const PROTOCOL_VERSION = 2;
const ROLE_INPUT = 1;
const ENCODING_TYPE_HEXADECIMAL = 3;

const CODE_ENCODING = {
  [ENCODING_FIELD.type]: ENCODING_TYPE_HEXADECIMAL,
  [ENCODING_FIELD.symbolLength]: PAIRING_CODE_LENGTH,
};

function buildPairingMessage(bodyFieldNumber: number, body: ProtobufFields): ProtobufFields {
  return {
    [PAIRING_FIELD.protocolVersion]: PROTOCOL_VERSION,
    [PAIRING_FIELD.status]: STATUS_OK,
    [bodyFieldNumber]: body,
  };
}

export function buildRequestMessage(clientName: string): ProtobufFields {
  return buildPairingMessage(PAIRING_FIELD.request, {
    [REQUEST_FIELD.serviceName]: 'atvremote',
    [REQUEST_FIELD.clientName]: clientName,
  });
}

export const OPTIONS_MESSAGE = buildPairingMessage(PAIRING_FIELD.options, {
  [OPTIONS_FIELD.inputEncodings]: CODE_ENCODING,
  [OPTIONS_FIELD.preferredRole]: ROLE_INPUT,
});

export const CONFIGURATION_MESSAGE = buildPairingMessage(PAIRING_FIELD.configuration, {
  [CONFIGURATION_FIELD.encoding]: CODE_ENCODING,
  [CONFIGURATION_FIELD.clientRole]: ROLE_INPUT,
});

export function buildSecretMessage(secret: Uint8Array): ProtobufFields {
  return buildPairingMessage(PAIRING_FIELD.secret, { [SECRET_FIELD.secret]: secret });
}
