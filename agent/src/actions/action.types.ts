import type { ActionOutcome, DangerLevel, UnsupportedReason } from '@armrest/shared';
import type { HonoRequest } from 'hono';
import type { Requester } from '../http/http.types';

export interface ActionRequest {
  requester: Requester;
  /** Calls `task` once the response has been sent or its connection has closed. */
  runAfterResponse: (task: () => void) => void;
}

export interface ActionDefinition {
  danger: DangerLevel;
  /** Null when the box supports the action. Omitted when every box does. */
  findUnsupportedReason?: () => UnsupportedReason | null | Promise<UnsupportedReason | null>;
  runAction: (request: ActionRequest, httpRequest: HonoRequest) => Promise<ActionOutcome>;
}
