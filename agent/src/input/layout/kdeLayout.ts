import * as z from 'zod';
import type { AgentContext } from '../../agentContext';
import { parseJsonOutput } from '../../commands/parseJsonOutput';
import { runCheckedCommand } from '../../commands/runCommand';
import { readHostFile } from '../../host/hostFiles';
import type { KeyboardLayout } from '../../host/inputHost.types';
import type { LinuxHost } from '../../host/linuxHost.types';
import { parseAssignments } from '../../processes/parseAssignments';
import { selectLayout, type LayoutList } from './layoutList';
import { readSystemLayouts } from './systemLayouts';

const layoutIndexReplySchema = z.object({ data: z.tuple([z.int()]) });

/** KDE's D-Bus interface omits the variants, so it supplies only the index of the active layout. */
export async function readKdeLayout({ host }: AgentContext): Promise<KeyboardLayout> {
  const layoutList = (await readConfiguredLayouts(host)) ?? (await readSystemLayouts(host));
  // KWin registers the interface only when there are several layouts.
  if (!layoutList.layouts?.includes(',')) return selectLayout(layoutList);

  const output = await runCheckedCommand(host, 'readKdeLayoutIndex');
  const [index] = parseJsonOutput('busctl', output, layoutIndexReplySchema).data;
  return selectLayout(layoutList, index);
}

async function readConfiguredLayouts(host: LinuxHost): Promise<LayoutList | null> {
  const text = (await readHostFile(host, `${host.configDirectory}/kxkbrc`)) ?? '';
  const settings = parseAssignments(text.replaceAll('\r', ''), '\n');
  if (!settings.LayoutList || settings.Use === 'false') return null;
  // KWin applies `Options` only together with `ResetOldOptions`.
  const options = settings.ResetOldOptions === 'true' ? settings.Options : '';
  return { layouts: settings.LayoutList, variants: settings.VariantList, options };
}
