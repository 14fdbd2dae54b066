import { createProgram } from './cli/createProgram';
import { createLinuxHost } from './host/createLinuxHost';
import { createFfiInputHost } from './host/ffi/ffiInputHost';

const host = createLinuxHost(createFfiInputHost(), process.env);

createProgram(host)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
