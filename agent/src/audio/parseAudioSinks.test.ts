import fc from 'fast-check';
import { parseAudioSinks } from './parseAudioSinks';

function buildNode(nodeName: string, props = {}) {
  return {
    id: 40,
    info: { props: { 'media.class': 'Audio/Sink', 'node.name': nodeName, ...props } },
  };
}

function parseOutputs(...objects: object[]) {
  return parseAudioSinks(JSON.stringify(objects, null, 2)).map(({ output }) => output);
}

test('marks the sink in use, not the configured one, as active', () => {
  const metadata = [
    { key: 'default.configured.audio.sink', value: { name: 'first' } },
    { key: 'default.audio.sink', value: { name: 'second' } },
  ];

  expect(parseOutputs({ metadata }, buildNode('first'), buildNode('second'))).toMatchObject([
    { id: 'first', isActive: false },
    { id: 'second', isActive: true },
  ]);
});

test.each(['Audio/Source', 'Stream/Output/Audio', 'Audio/Sink/Internal'])(
  'ignores a node of class %s',
  (mediaClass) => {
    expect(parseOutputs(buildNode('node', { 'media.class': mediaClass }))).toEqual([]);
  },
);

test.each([
  ['alsa_output.pci-0000_04_00.1.hdmi-stereo-extra2', 'hdmi'],
  ['alsa_output.pci-0000_00_1f.3.HiFi__HDMI1__sink', 'hdmi'],
  ['bluez_output.02_00_00_00_02_01.1', 'bluetooth'],
  ['alsa_output.usb-Headset-00.analog-stereo', 'usb'],
  ['alsa_output.pci-0000_04_00.5.analog-stereo', 'other'],
])('classifies %s as %s', (nodeName, kind) => {
  expect(parseOutputs(buildNode(nodeName))).toMatchObject([{ kind }]);
});

test.each([
  [5.1, '5.1'],
  [undefined, 'surround'],
])('names a sink with the description %j "%s"', (description, name) => {
  expect(parseOutputs(buildNode('surround', { 'node.description': description }))).toMatchObject([
    { name },
  ]);
});

test('accepts a second array that reports a removed object', () => {
  const output = `${JSON.stringify([buildNode('tv')], null, 2)}\n[\n  { "id": 9, "info": null }\n]\n`;

  expect(parseAudioSinks(output)).toMatchObject([{ nodeId: 40 }]);
});

test('keeps any description unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (name) => {
      expect(parseOutputs(buildNode('tv', { 'node.description': name }))).toMatchObject([{ name }]);
    }),
    { seed: 1, examples: [['TV\n[left]']] },
  );
});
