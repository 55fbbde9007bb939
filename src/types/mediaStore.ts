export interface MediaHeaders {
  status: number;
  contentType: string | undefined;
  /** The size of the whole file, when the server states it. */
  sizeBytes: number | undefined;
  /** ETag, or else Last-Modified. */
  version: string | undefined;
}

export interface TransferRequest {
  url: string;
  path: string;
  /** A byte offset on Android; the result of `pause` on iOS. */
  resumeData: string | undefined;
  /** iOS only: continue while the app is suspended, on whichever network the phone has. */
  allowsBackground: boolean;
  /** `byteCount` includes the bytes that were received before a resume. */
  onProgress(byteCount: number): void;
}

export interface Transfer {
  /** An HTTP error rejects with "HTTP <status>" in its message. May never settle after `cancel`. */
  completion: Promise<unknown>;
  /** Resolves to the resume data, when the platform produced any. */
  pause(): Promise<string | undefined>;
  cancel(): void;
}

/** The phone's files and transfers. Every path is relative to the document directory. */
export interface MediaFiles {
  /**
   * Android writes a partial file at the destination and resumes from its size. iOS keeps it in
   * temporary storage and resumes only from the data of an explicit pause.
   */
  resumeSource: 'partialFile' | 'resumeData';
  /** Rejects only when no response arrives. */
  fetchHeaders(url: string): Promise<MediaHeaders>;
  startTransfer(request: TransferRequest): Transfer;
  /** Undefined when the file does not exist. */
  getSize(path: string): Promise<number | undefined>;
  readFirstBytes(path: string, byteCount: number): Promise<Uint8Array>;
  getUrl(path: string): Promise<string>;
  /** Replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  deleteAccountFiles(uid: string): Promise<void>;
  /** Undefined when the OS does not report it. */
  getAvailableBytes(): number | undefined;
}

export interface FileViewer {
  openFile(fileUrl: string, mimeType: string): Promise<void>;
}

export interface DownloadProgress {
  bytesDone: number;
  bytesTotal: number;
}

/** One account's offline copies of lessons: the video, the attachments and the text's images. */
export interface MediaStore {
  /** The local URL of the lesson's current video, or undefined unless it is complete and intact. */
  resolveUrl(lessonId: string): Promise<string | undefined>;
  /** Continues an earlier attempt. Resolves once every file is verified; rejects otherwise. */
  download(
    lessonId: string,
    onProgress: (progress: DownloadProgress) => void,
    options?: { allowsBackground: boolean }
  ): Promise<void>;
  /** Stops a running `download` and keeps what it received. */
  cancel(lessonId: string): void;
  /** Stops a running `download` and deletes the lesson's files. */
  delete(lessonId: string): Promise<void>;
}
