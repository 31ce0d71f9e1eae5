import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useOpenSheetsStore } from '@/store/openSheets';
import { Column } from './Stack';

/** Shows each `Sheet` over `children`, which VoiceOver and TalkBack skip while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const isCovered = useOpenSheetsStore(({ openSheetCount }) => openSheetCount > 0);
  return (
    <BottomSheetModalProvider>
      <Column
        isFlexible
        // Without this, view flattening reparents the native children when `isCovered` changes.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
