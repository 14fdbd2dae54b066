import fs from 'node:fs';

/** Makes each synchronous write fail with `code`, as on a full or read-only filesystem. */
export function failFileWrites(code = 'ENOSPC'): jest.SpyInstance {
  return jest.spyOn(fs, 'writeFileSync').mockImplementation(() => {
    throw Object.assign(new Error(`${code}: write failed`), { code });
  });
}
