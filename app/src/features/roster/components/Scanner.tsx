import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { EmptyState, LoadingBlocks, Text } from '../../../components/ui';
import { radius } from '../../../theme';

export function Scanner({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const [permission, requestPermission] = useCameraPermissions();
  if (!permission) return <LoadingBlocks />;

  async function allow(): Promise<void> {
    // Asking again also notices a permission that was given in the settings meanwhile.
    const { granted } = await requestPermission();
    if (!granted && !permission?.canAskAgain) await Linking.openSettings();
  }
  if (!permission.granted) {
    return (
      <EmptyState
        icon="camera-outline"
        title="Scanning needs the camera"
        hint="Turnout uses it only to read the invite's QR code."
        action={{
          label: permission.canAskAgain ? 'Allow camera' : 'Open settings',
          onPress: () => void allow(),
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
        />
      </View>
      <Text center color="muted">
        Point the camera at the invite's QR code.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.control, overflow: 'hidden' },
});
