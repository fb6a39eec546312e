import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/capture';

import { drawPage } from '../samples/pages';

/** Points at a drawn page. Each photo takes the first of `pageTexts` and moves it to the end. */
export class FakeCamera implements Camera {
  permission: CameraPermission = 'undetermined';
  /** What the user answers to the permission prompt. */
  answer: CameraPermission = 'granted';
  isBroken = false;
  isTorchOn = false;

  constructor(public pageTexts: string[]) {}

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission !== 'blocked') this.permission = this.answer;
    return this.permission;
  }

  async takePhoto(): Promise<string> {
    const [text = '', ...laterTexts] = this.pageTexts;
    this.pageTexts = [...laterTexts, text];
    return drawPage(text);
  }

  setTorch(isOn: boolean): void {
    this.isTorchOn = isOn;
  }

  readonly Preview = (props: CameraPreviewProps): ReactElement => (
    <FakePreview {...props} camera={this} />
  );
}

function FakePreview(props: CameraPreviewProps & { camera: FakeCamera }): ReactElement {
  const { camera, ref, isTorchOn, onReady, onError } = props;
  const reportMount = useEffectEvent(() => (camera.isBroken ? onError() : onReady()));
  useEffect(() => reportMount(), []);
  useEffect(() => camera.setTorch(isTorchOn), [camera, isTorchOn]);
  useImperativeHandle(ref, () => camera);
  return (
    <View style={styles.table}>
      <Image
        source={{ uri: drawPage(camera.pageTexts[0] ?? '') }}
        resizeMode="contain"
        style={styles.page}
        aria-hidden
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, padding: 36, backgroundColor: '#4a4038' },
  page: { flex: 1, transform: [{ rotate: '-1.5deg' }] },
});
