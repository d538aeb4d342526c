import { type ReactElement, useEffect, useId } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The open sheets, the topmost last. */
const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Covers the other layers while `isOpen`. Returns the `sheetId` of the sheet's own layer. */
export function useSheetLayer(isOpen: boolean): string {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return undefined;
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter(id => id !== sheetId),
      }));
  }, [isOpen, sheetId]);
  return sheetId;
}

interface SheetLayerProps extends ViewProps {
  /** Omitted for the layer of the screens. */
  sheetId?: string;
}

/** A view that TalkBack skips while a sheet covers it. `aria-modal` does that on iOS only. */
export function SheetLayer({ sheetId, ...props }: SheetLayerProps): ReactElement {
  const isCovered = useSheetStack(
    ({ sheetIds }) => sheetIds.length > 0 && sheetIds.at(-1) !== sheetId,
  );
  return (
    <View
      {...props}
      // Otherwise the view is flattened while uncovered, and each sheet reparents its children.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    />
  );
}
