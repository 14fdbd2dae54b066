import * as z from 'zod';

const MAX_LINK_LENGTH = 2000;

/** Any other scheme can open a local file or start a program. */
export const webLinkSchema = z
  .string()
  .trim()
  .max(MAX_LINK_LENGTH)
  .regex(/^https?:\/\/[^\s/\\]\S*$/i, 'Expected an http or https address');

export const openLinkRequestSchema = z.object({ url: webLinkSchema });
