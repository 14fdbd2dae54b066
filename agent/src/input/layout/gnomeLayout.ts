import type { AgentContext } from '../../agentContext';
import { runCheckedCommand } from '../../commands/runCommand';
import type { KeyboardLayout } from '../../host/inputHost.types';
import { selectLayout } from './layoutSources';

interface InputSource {
  type: string;
  /** `layout` or `layout+variant` for the type `xkb`, and an engine's name for `ibus`. */
  id: string;
}

/** GNOME Shell moves the active source to the front of `mru-sources`, which can list removed ones. */
export async function readGnomeLayout({ host }: AgentContext): Promise<KeyboardLayout> {
  const output = await runCheckedCommand(host, 'readGnomeInputSources');
  const readValue = (key: string) => new RegExp(`^\\S+ ${key} (.*)$`, 'm').exec(output)?.[1] ?? '';
  const sources = parseInputSources(readValue('sources'));
  const activeSource =
    parseInputSources(readValue('mru-sources')).find(({ id }) =>
      sources.some((source) => source.id === id),
    ) ?? sources[0];

  // Without a source, GNOME Shell uses `us` and not the system's layout.
  if (!activeSource) return selectLayout({});
  if (activeSource.type !== 'xkb') {
    throw new Error(`An input method would convert the keystrokes: source=${activeSource.id}`);
  }
  const [layouts, variants] = activeSource.id.split('+');
  const options = readValue('xkb-options')
    .match(/\w+:[\w-]+/g)
    ?.join();
  return selectLayout({ layouts, variants, options });
}

/** Parses the GVariant text of the type `a(ss)`, such as `[('xkb', 'fr+oss')]`. */
function parseInputSources(text: string): InputSource[] {
  return Array.from(text.matchAll(/\('(\w+)', '([^']+)'\)/g), ([, type = '', id = '']) => ({
    type,
    id,
  }));
}
