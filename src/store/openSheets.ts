import { create } from 'zustand';

export const useOpenSheetsStore = create(() => ({ openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  const addToCount = (delta: number) =>
    useOpenSheetsStore.setState(({ openSheetCount }) => ({
      openSheetCount: openSheetCount + delta,
    }));
  addToCount(1);
  return () => addToCount(-1);
}
