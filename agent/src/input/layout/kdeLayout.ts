import * as z from 'zod';
import type { AgentContext } from '../../agentContext';
import { parseJsonOutput } from '../../commands/parseJsonOutput';
import { runCheckedCommand } from '../../commands/runCommand';
import { readHostFile } from '../../host/hostFiles';
import type { KeyboardLayout } from '../../host/inputHost.types';
import type { LinuxHost } from '../../host/linuxHost.types';
import { parseAssignments } from '../../processes/parseAssignments';
import { readSystemLayouts, selectLayout, type LayoutList } from './layoutSources';

const layoutIndexReplySchema = z.object({ data: z.tuple([z.int()]) });

/** KDE's D-Bus interface omits the variants, so it supplies only the index of the active layout. */
export async function readKdeLayout({ host }: AgentContext): Promise<KeyboardLayout> {
  const layoutList = await readConfiguredLayouts(host);
  // Older versions of KWin register the interface only when there are several layouts.
  if (!layoutList.layouts?.includes(',')) return selectLayout(layoutList);

  const output = await runCheckedCommand(host, 'readKdeLayoutIndex');
  const [index] = parseJsonOutput('busctl', output, layoutIndexReplySchema).data;
  return selectLayout(layoutList, index);
}

async function readConfiguredLayouts(host: LinuxHost): Promise<LayoutList> {
  const { FollowLocale1 } = await readKdeSettings(host, 'kwinrc');
  if (parseKdeBoolean(FollowLocale1)) return readSystemLayouts(host);

  // KWin ignores the key `Use`, and applies `Options` only together with `ResetOldOptions`.
  const settings = await readKdeSettings(host, 'kxkbrc');
  const layoutList = settings.LayoutList
    ? { layouts: settings.LayoutList, variants: settings.VariantList }
    : await readSystemLayouts(host);
  if (!parseKdeBoolean(settings.ResetOldOptions)) return layoutList;
  return { ...layoutList, options: settings.Options };
}

/** A key in the user's file overrides the same key in the distribution's. */
async function readKdeSettings(host: LinuxHost, fileName: string): Promise<Record<string, string>> {
  const texts = await Promise.all([
    readHostFile(host, `/etc/xdg/${fileName}`),
    readHostFile(host, `${host.configDirectory}/${fileName}`),
  ]);
  // KConfig ignores the spaces around a key and around a value.
  const lines = texts
    .join('\n')
    .split('\n')
    .map((line) => line.trim().replace(/\s*=\s*/, '='));
  return parseAssignments(lines.join('\n'), '\n');
}

function parseKdeBoolean(value = 'false'): boolean {
  return !/^(false|no|off|0)$/i.test(value);
}
