import type { AudioOutput } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';

export interface AudioSink {
  /** PipeWire reuses this number after a device is unplugged, so the API does not expose it. */
  nodeId: number;
  output: AudioOutput;
}

// pw-dump prints a property that looks like a number, such as the description "5.1", unquoted.
const propertySchema = z.union([z.string(), z.number()]).transform(String);

const sinkNodeSchema = z.object({
  id: z.int(),
  info: z.object({
    props: z.object({
      'media.class': z.literal('Audio/Sink'),
      'node.name': propertySchema,
      'node.description': propertySchema.optional(),
    }),
  }),
});

const metadataObjectSchema = z.object({ metadata: z.array(z.unknown()) });
const defaultSinkEntrySchema = z.object({
  key: z.literal('default.audio.sink'),
  value: z.object({ name: propertySchema }),
});

export function parseAudioSinks(pwDumpOutput: string): AudioSink[] {
  // pw-dump prints an additional top-level array when an object disappears while it runs.
  const objects = pwDumpOutput
    .split(/\n(?=\[)/)
    .flatMap((json) => parseJsonOutput('pw-dump', json, z.array(z.unknown())));
  const entries = selectMatches(objects, metadataObjectSchema).flatMap(({ metadata }) => metadata);
  const [defaultSinkEntry] = selectMatches(entries, defaultSinkEntrySchema);

  return selectMatches(objects, sinkNodeSchema).map(({ id: nodeId, info: { props } }) => {
    const nodeName = props['node.name'];
    const output = {
      id: nodeName,
      name: props['node.description'] ?? nodeName,
      kind: getOutputKind(nodeName),
      isActive: nodeName === defaultSinkEntry?.value.name,
    };
    return { nodeId, output };
  });
}

function selectMatches<T>(values: unknown[], schema: z.ZodType<T>): T[] {
  return values.flatMap((value) => schema.safeParse(value).data ?? []);
}

function getOutputKind(nodeName: string): AudioOutput['kind'] {
  if (/hdmi/i.test(nodeName)) return 'hdmi';
  if (nodeName.startsWith('bluez_')) return 'bluetooth';
  return nodeName.includes('.usb-') ? 'usb' : 'other';
}
