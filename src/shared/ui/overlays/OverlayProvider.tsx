import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverableView } from './CoverableView';
import { Dialog, type DialogOptions } from './Dialog';
import { ShowDialogContext } from './useDialog';

type DialogRequest = {
  options: DialogOptions<string>;
  resolve: (choice: string | null) => void;
};

type OverlayProviderProps = { children: ReactNode };

/** Hosts sheets above `children` and dialogs above sheets, hiding covered layers from screen readers. */
export const OverlayProvider = ({
  children,
}: OverlayProviderProps): ReactNode => {
  const [request, setRequest] = useState<DialogRequest | null>(null);

  const showDialog = useCallback(
    (options: DialogOptions<string>) =>
      new Promise<string | null>(resolve => setRequest({ options, resolve })),
    [],
  );

  // A dialog that another replaces is cancelled, because its caller would otherwise wait forever.
  useEffect(() => () => request?.resolve(null), [request]);

  const handleChoice = (choice: string | null): void => {
    setRequest(null);
    request?.resolve(choice);
  };

  return (
    <ShowDialogContext value={showDialog}>
      <View
        aria-hidden={request !== null}
        collapsable={false}
        style={styles.layer}
      >
        <BottomSheetModalProvider>
          <CoverableView style={styles.layer}>{children}</CoverableView>
        </BottomSheetModalProvider>
      </View>
      {request && <Dialog {...request.options} onChoose={handleChoice} />}
    </ShowDialogContext>
  );
};

const styles = StyleSheet.create({ layer: { flex: 1 } });
