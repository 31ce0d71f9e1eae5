import { finished } from 'node:stream';
import type { Request } from 'express';
import type { StorageEngine } from 'multer';
import { createBusyException } from './photo-errors.js';

/** The total size of the photo bytes that all open requests hold. */
export const UPLOAD_BUDGET_BYTES = 64 * 1024 * 1024;

interface Upload {
  byteCount: number;
  reject(): void;
}

/**
 * Keeps uploads in memory, within one budget. It counts the bytes that arrived, not the declared
 * length, and rejects the largest unfinished upload first, so stalled uploads displace no selfie.
 */
export class UploadStorage implements StorageEngine {
  private readonly unfinishedUploads = new Set<Upload>();
  private totalBytes = 0;

  _handleFile(...[request, { stream }, callback]: Parameters<StorageEngine['_handleFile']>): void {
    const chunks: Buffer[] = [];
    const upload: Upload = {
      byteCount: 0,
      reject: () => {
        releaseUpload();
        callback(createBusyException());
      },
    };
    const addChunk = (chunk: Buffer) => {
      chunks.push(chunk);
      upload.byteCount += chunk.length;
      this.totalBytes += chunk.length;
      while (this.totalBytes > UPLOAD_BUDGET_BYTES) this.findLargestUnfinishedUpload().reject();
    };
    const finishUpload = () => {
      this.unfinishedUploads.delete(upload);
      callback(null, { buffer: Buffer.concat(chunks.splice(0)), size: upload.byteCount });
    };
    const releaseUpload = () => {
      stream.off('data', addChunk).off('end', finishUpload);
      this.unfinishedUploads.delete(upload);
      this.totalBytes -= upload.byteCount;
      upload.byteCount = 0;
      chunks.length = 0;
    };

    this.unfinishedUploads.add(upload);
    stream.on('data', addChunk).on('end', finishUpload);
    // Unlike a 'close' listener, `finished` also calls back if the client has already disconnected.
    finished(request.res!, releaseUpload);
  }

  _removeFile(_request: Request, _file: unknown, callback: (error: null) => void): void {
    callback(null);
  }

  private findLargestUnfinishedUpload(): Upload {
    return [...this.unfinishedUploads].reduce((a, b) => (b.byteCount > a.byteCount ? b : a));
  }
}
