import { useState } from 'react';

type SheetName = 'extras' | 'output' | 'switchTv' | 'input' | 'apps' | 'text' | 'channels';

export interface RemoteSheets {
  openSheetName: SheetName | null;
  openSheet: (sheetName: SheetName) => void;
  closeSheet: () => void;
}

/** One sheet is open at a time, so a key in the extras sheet replaces that sheet with its own. */
export function useRemoteSheets(): RemoteSheets {
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  return { openSheetName, openSheet: setOpenSheetName, closeSheet: () => setOpenSheetName(null) };
}
