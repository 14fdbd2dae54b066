import { runExecutable } from './cli/runExecutable';
import { createLinuxHost } from './host/createLinuxHost';
import { createFfiInputHost } from './host/ffi/ffiInputHost';

runExecutable(createLinuxHost(createFfiInputHost(), process.env));
