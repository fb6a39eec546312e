import { toCalendarDate } from '@/domain/calendar-date';
import { DOCUMENT_KINDS } from '@/domain/document';
import type { Files } from '@/services/capture';

import { getSampleImagePath } from '../samples/documents';
import { createSampleTexts, drawPage } from '../samples/pages';

/** An image that `prepareImage` cannot decode. */
export const DAMAGED_IMAGE_URI = 'data:image/jpeg,damaged';

/** Keeps files in memory. An image is a data URI, and a stored image is that URI's bytes. */
export class FakeFiles implements Files {
  readonly contents = new Map<string, Uint8Array>();
  readonly deletedTemporaryUris: string[] = [];
  isFull = false;

  getUri(path: string): string {
    const bytes = this.findBytes(path);
    return bytes ? new TextDecoder().decode(bytes) : drawPage('Lost when the preview reloaded');
  }

  async readBytes(path: string): Promise<Uint8Array> {
    const bytes = this.findBytes(path);
    if (!bytes) throw new Error(`No file at path "${path}"`);
    return bytes;
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isFull) throw new Error(`No space left to write path "${path}"`);
    this.contents.set(path, bytes);
  }

  copyFile(uri: string, path: string): Promise<void> {
    return this.writeBytes(path, new TextEncoder().encode(uri));
  }

  deleteFile(path: string): void {
    this.contents.delete(path);
  }

  deleteTemporaryFile(uri: string): void {
    this.deletedTemporaryUris.push(uri);
  }

  async prepareImage(uri: string): Promise<string> {
    if (this.isFull) throw new Error('No space left to write the prepared image');
    if (uri === DAMAGED_IMAGE_URI) throw new Error(`Cannot decode the image at "${uri}"`);
    return uri;
  }

  isStorageFull(): boolean {
    return this.isFull;
  }

  private findBytes(path: string): Uint8Array | undefined {
    const sampleKind = DOCUMENT_KINDS.find((kind) => getSampleImagePath(kind) === path);
    if (!sampleKind) return this.contents.get(path);
    const sampleText = createSampleTexts(toCalendarDate(new Date()))[sampleKind];
    return new TextEncoder().encode(drawPage(sampleText));
  }
}
