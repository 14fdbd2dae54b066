import type { PhoneAccess } from '@armrest/shared';
import type { HttpBindings } from '@hono/node-server';

/** The device that requested an operation, as the log records it. */
export interface Requester {
  id: string;
  name: string;
}

/** The Hono environment of an authenticated route. */
export interface RouteEnvironment {
  Bindings: HttpBindings;
  Variables: {
    /** The phone that owns the token. */
    device: Requester;
    access: PhoneAccess;
  };
}
