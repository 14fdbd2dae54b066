import { runExecutable } from './cli/runExecutable';
import { createLinuxHost } from './host/createLinuxHost';
import { createFfiInputHost } from './host/ffi/ffiInputHost';
import { runAsSubreaper } from './host/ffi/runAsSubreaper';

const host = createLinuxHost(createFfiInputHost(), process.env);

runExecutable({
  ...host,
  runForegroundProgram: (argv) => runAsSubreaper(() => host.runForegroundProgram(argv)),
});
