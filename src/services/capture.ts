import type { ComponentType, Ref } from 'react';

/** Document images. Every `path` is relative to the app's document directory. */
export type Files = {
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies the temporary file at `uri` to `path`. */
  copyFile(uri: string, path: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): void;
  /** Deletes a file that the camera, a picker or `prepareImage` left in the cache. */
  deleteTemporaryFile(uri: string): void;
  /** Writes an upright, size-limited JPEG without metadata to the cache, and returns its URI. */
  prepareImage(uri: string): Promise<string>;
  isStorageFull(): boolean;
};

/** `denied` can still be asked for again; `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

/** `takePhoto` returns the URI of a temporary file. */
export type CameraHandle = { takePhoto(): Promise<string> };

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
};

export type Camera = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
};

export type PickedFile = { uri: string; name: string; type: 'image' | 'pdf'; byteCount: number };

/** Each picker returns temporary copies, or an empty list when it is cancelled. */
export type Pickers = {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickFiles(): Promise<PickedFile[]>;
};

export type TextRecognizer = {
  /** Returns an empty string when the image has no text; rejects when the recognizer cannot run. */
  recognizeText(imageUri: string): Promise<string>;
};

export type OpenPdfResult =
  | { status: 'opened'; pageCount: number; readPage(pageIndex: number): Promise<string> }
  | { status: 'locked' | 'damaged' };

export type PdfReader = { openPdf(uri: string, password?: string): Promise<OpenPdfResult> };

export type CaptureServices = {
  files: Files;
  camera: Camera;
  pickers: Pickers;
  textRecognizer: TextRecognizer;
  pdfReader: PdfReader;
};
