import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Dialog } from './dialog';
import {
  type DialogOptions,
  type DialogResult,
  OverlayContext,
  type Overlays,
  type SheetOptions,
} from './overlay-context';
import { Sheet, type SheetRef } from './sheet';
import { BottomToastLayer } from './toast-layer';

interface DialogRequest {
  readonly options: DialogOptions;
  readonly resolve: (result: DialogResult) => void;
}

/** The `setDialog` of each mounted host. The last one belongs to the host that is on top. */
const dialogSetters = new Set<(request: DialogRequest) => void>();

/**
 * Shows one sheet, one dialog and the toasts above `children`. The tabs and each modal stack have their own
 * host, because on iOS a native modal covers everything hosted outside it.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<SheetOptions | null>(null);
  const [sheetKey, setSheetKey] = useState(0);
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const sheetRef = useRef<SheetRef>(null);

  const hasOverlay = sheet !== null || dialog !== null;

  const overlays: Overlays = {
    openSheet(options) {
      Keyboard.dismiss();
      setSheetKey((key) => key + 1);
      setSheet(options);
    },
    closeSheet(onClosed) {
      sheetRef.current?.close(onClosed);
    },
    showDialog(options) {
      Keyboard.dismiss();
      // A covered screen can ask too, as a form does when a link would close it.
      const setTopDialog = [...dialogSetters].at(-1) ?? setDialog;
      return new Promise((resolve) => setTopDialog({ options, resolve }));
    },
  };

  useEffect(() => {
    dialogSetters.add(setDialog);
    return () => {
      dialogSetters.delete(setDialog);
    };
  }, []);

  // The caller of a dialog that is replaced or unmounted must not wait forever.
  useEffect(() => () => dialog?.resolve('dismiss'), [dialog]);

  return (
    <OverlayContext value={overlays}>
      <GestureHandlerRootView>
        {/* Without collapsable={false}, toggling aria-hidden would re-parent the native views. */}
        <View collapsable={false} aria-hidden={hasOverlay} style={styles.content}>
          {children}
        </View>
        {!hasOverlay && <BottomToastLayer />}
        {sheet && (
          <Sheet
            key={sheetKey}
            ref={sheetRef}
            {...sheet}
            isCovered={dialog !== null}
            onClosed={() => setSheet(null)}
          />
        )}
        {dialog && (
          <Dialog
            {...dialog.options}
            onResult={(result) => {
              setDialog(null);
              dialog.resolve(result);
            }}
          />
        )}
      </GestureHandlerRootView>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
