import type { AgentContext } from '../../agentContext';
import { runCheckedCommand } from '../../commands/runCommand';
import { isProgramInstalled } from '../../host/hostFiles';
import type { KeyboardLayout } from '../../host/inputHost.types';
import { readDisplayEnvironment } from '../../session/displayEnvironment';
import { getEnvironmentLayouts, readXServerKeymap, selectLayout } from './layoutSources';

/** Steam sets a root window property to `layout` or `layout:variant`, which overrides the environment. */
export async function readGamescopeLayout(context: AgentContext): Promise<KeyboardLayout> {
  const { host } = context;
  const environment = readDisplayEnvironment(context);
  const defaults = getEnvironmentLayouts(environment);
  const display = environment.DISPLAY;
  if (!display) return selectLayout(defaults);
  if (!isProgramInstalled(host, 'xprop')) return readXServerKeymap(host, display);

  const output = await runCheckedCommand(host, 'readGamescopeLayout', { values: { display } });
  const [layouts, variants] = /"(.*)"/.exec(output)?.[1]?.split(':') ?? [];
  return selectLayout(layouts ? { ...defaults, layouts, variants } : defaults);
}
