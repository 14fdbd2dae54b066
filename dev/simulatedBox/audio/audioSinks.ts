import type { BoxProfile } from '../boxProfiles';

export interface SimulatedSink {
  nodeId: number;
  nodeName: string;
  description: string;
  volumePct: number;
  isMuted: boolean;
}

export type SinkName = 'hdmi' | 'analog' | 'bluetooth';

export function createSinks({ kind }: BoxProfile): Record<SinkName, SimulatedSink> {
  return {
    hdmi: {
      nodeId: 52,
      nodeName: 'alsa_output.pci-0000_04_00.1.hdmi-stereo',
      description: 'Digital Stereo (HDMI)',
      volumePct: 45,
      isMuted: false,
    },
    analog: {
      nodeId: 57,
      nodeName: 'alsa_output.pci-0000_04_00.5.analog-stereo',
      description: kind === 'handheld' ? 'Speakers' : 'Analog Stereo',
      volumePct: 60,
      isMuted: false,
    },
    bluetooth: {
      nodeId: 81,
      nodeName: 'bluez_output.02_00_00_00_02_01.1',
      description: 'Wireless Headset',
      volumePct: 30,
      isMuted: false,
    },
  };
}

/** The output of `pactl list sinks`, where `cecSink` has the properties of Valve's CEC volume. */
export function formatPulseSinks(sinks: SimulatedSink[], cecSink: SimulatedSink | null): string {
  const cecProperties = [
    'device.volume.read-volume = "false"',
    'device.volume.write-volume-value = "false"',
    'device.volume.write-volume-updown = "true"',
    'device.volume.read-mute = "false"',
    'device.volume.write-mute-value = "false"',
    'device.volume.write-mute-toggle = "true"',
  ];
  const blocks = sinks.map((sink) => {
    const properties = [
      `node.name = "${sink.nodeName}"`,
      ...(sink === cecSink ? cecProperties : []),
    ];
    return [
      `Sink #${sink.nodeId}\n`,
      `\tName: ${sink.nodeName}\n`,
      `\tDescription: ${sink.description}\n`,
      '\tProperties:\n',
      ...properties.map((property) => `\t\t${property}\n`),
    ].join('');
  });
  return blocks.join('\n');
}

export function formatPwDump(sinks: SimulatedSink[], defaultSink: SimulatedSink): string {
  const nodes = sinks.map(({ nodeId, nodeName, description }) => ({
    id: nodeId,
    type: 'PipeWire:Interface:Node',
    info: {
      props: {
        'media.class': 'Audio/Sink',
        'node.description': description,
        'node.name': nodeName,
      },
    },
  }));
  const defaults = {
    id: 33,
    type: 'PipeWire:Interface:Metadata',
    props: { 'metadata.name': 'default' },
    metadata: [
      {
        subject: 0,
        key: 'default.audio.sink',
        type: 'Spa:String:JSON',
        value: { name: defaultSink.nodeName },
      },
    ],
  };
  return `${JSON.stringify([defaults, ...nodes], null, 2)}\n`;
}
