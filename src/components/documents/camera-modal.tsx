import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { CapturePage } from '@/domain/capture';
import { MAX_DOCUMENT_PAGES } from '@/domain/limits';
import { formatCount } from '@/domain/plural';
import { playFailureHaptic, playSelectionHaptic } from '@/libs/haptics';
import { radius, sizes, spacing, useColors } from '@/libs/theme';
import type { CameraHandle } from '@/services/capture';
import type { CaptureSession } from '@/services/capture-session';
import { useServices } from '@/services/context';

import type { CameraRequest } from './capture-sources';
import { FramingGuide } from './framing-guide';
import { PAGE_ASPECT_RATIO } from './page-thumbnail';

const SHUTTER_SIZE = 72;

type Props = CameraRequest & { session: CaptureSession; pages: CapturePage[]; onClose: () => void };

/** A full-screen viewfinder. It stays open for further pages, except when it retakes one. */
export function CameraModal({ session, pages, replacedPageId, onClose }: Props): ReactElement {
  const { camera, files } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const cameraHandle = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRetake = replacedPageId !== undefined;
  const pageNumber =
    1 + (isRetake ? pages.findIndex(({ id }) => id === replacedPageId) : pages.length);
  const latestImageUri = isRetake ? null : pages.at(-1)?.imageUri;

  function closeWithProblem(): void {
    playFailureHaptic();
    session.reportProblem({ kind: files.isStorageFull() ? 'storageFull' : 'cameraFailed' });
    onClose();
  }

  async function takePhoto(): Promise<void> {
    playSelectionHaptic();
    setIsReady(false);
    const uri = await cameraHandle.current?.takePhoto().catch(closeWithProblem);
    if (!uri) return;
    session.addPhoto(uri, replacedPageId);
    if (isRetake || pageNumber >= MAX_DOCUMENT_PAGES) onClose();
    else setIsReady(true);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Camera"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        style={[
          styles.fill,
          {
            backgroundColor: colors.viewfinder,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <Row justify="space-between" style={styles.bar}>
          <IconButton label="Close the camera" icon="close" color="onSummary" onPress={onClose} />
          <Text variant="rowTitle" color="onSummary" role="heading">
            {isRetake ? `Retake page ${pageNumber}` : `Page ${pageNumber}`}
          </Text>
          <IconButton
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            icon={isTorchOn ? 'flash' : 'flash-off-outline'}
            color="onSummary"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        <View style={styles.viewfinder}>
          <camera.Preview
            ref={cameraHandle}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={closeWithProblem}
          />
          <FramingGuide />
        </View>
        <Text color="onSummary" align="center" style={styles.hint}>
          Fit the whole page inside the corners
        </Text>
        <Row style={styles.controls}>
          <Row fill gap="sm">
            {latestImageUri && (
              <>
                <Image
                  source={{ uri: latestImageUri }}
                  resizeMethod="resize"
                  style={styles.latest}
                  aria-hidden
                />
                <Text variant="label" color="onSummary" role="status">
                  {formatCount(pages.length, 'page')}
                </Text>
              </>
            )}
          </Row>
          <Touchable
            aria-label="Take photo"
            disabled={!isReady}
            onPress={takePhoto}
            style={[styles.shutter, { borderColor: colors.onSummary }]}
          >
            <View style={[styles.shutterCenter, { backgroundColor: colors.onSummary }]} />
          </Touchable>
          <Row fill justify="flex-end">
            {latestImageUri && <TextButton label="Done" color="onSummary" onPress={onClose} />}
          </Row>
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { padding: spacing.sm },
  viewfinder: { flex: 1, overflow: 'hidden' },
  hint: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  controls: { padding: spacing.lg },
  latest: { width: sizes.tile, height: sizes.tile / PAGE_ASPECT_RATIO, borderRadius: radius.small },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: sizes.border * 2,
    borderRadius: radius.pill,
  },
  shutterCenter: { flex: 1, borderRadius: radius.pill },
});
