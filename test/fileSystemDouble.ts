import { Platform } from 'react-native';

// A double of expo-file-system. A test plays the network through the entries of `phone.tasks`.

const isAndroid = Platform.OS === 'android';
const joinUri = parts => parts.map(part => part.uri ?? part).join('/');

export const phone = { files: new Map<string, Buffer>(), tasks: [] };
export const Paths = { document: { uri: '' }, availableDiskSpace: 0 };
export const FileMode = { ReadOnly: 'r' };

export const resetFileSystem = () => {
  phone.files.clear();
  phone.tasks.length = 0;
  Object.assign(Paths, { document: { uri: 'file:///container-1' }, availableDiskSpace: 1e10 });
};

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  listFileUris() {
    return [...phone.files.keys()].filter(uri => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.listFileUris().length > 0;
  }
  create() {}
  delete() {
    if (!this.exists) throw new Error('Unable to delete: the path does not exist');
    this.listFileUris().forEach(uri => phone.files.delete(uri));
  }
}

export class File {
  static createDownloadTask = (url, file, options) => new DownloadTask(url, file.uri, options);

  constructor(...parts) {
    this.uri = joinUri(parts);
    this.contentUri = this.uri.replace('file://', 'content://');
    this.parentDirectory = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  open() {
    return { readBytes: count => phone.files.get(this.uri).subarray(0, count), close: () => {} };
  }
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    phone.files.set(destination.uri, phone.files.get(this.uri));
    phone.files.delete(this.uri);
  }
}

export class DownloadTask {
  static fromSavable = ({ url, fileUri, resumeData }, options) =>
    Object.assign(new DownloadTask(url, fileUri, options), { resumeData, state: 'paused' });

  constructor(url, uri, options) {
    Object.assign(this, { url, uri, options, state: 'idle', bytes: Buffer.alloc(0) });
  }
  assertState(expected) {
    if (this.state !== expected) throw new Error(`Cannot call this in state "${this.state}"`);
  }
  start(expectedState) {
    this.assertState(expectedState);
    // Android parses the URL with java.net.URI.
    if (isAndroid && /[ "<>[\]^`{|}]/.test(this.url)) {
      return Promise.reject(new Error('Illegal character in path'));
    }
    this.state = 'active';
    phone.tasks.push(this);
    return new Promise((resolve, reject) => Object.assign(this, { resolve, reject }));
  }
  downloadAsync() {
    return this.start('idle');
  }
  resumeAsync() {
    // Android sets the file's length to the offset, which pads a shorter file with zeros.
    this.bytes = isAndroid
      ? Buffer.concat([phone.files.get(this.uri) ?? Buffer.alloc(1)], Number(this.resumeData))
      : Buffer.from(this.resumeData, 'base64');
    return this.start('paused');
  }
  async pauseAsync() {
    this.assertState('active');
    if (this.ignoresPause) await new Promise(() => {});
    this.state = 'paused';
    this.resumeData = isAndroid ? String(this.bytes.length) : this.bytes.toString('base64');
    this.resolve(null);
  }
  savable() {
    this.assertState('paused');
    return { resumeData: this.resumeData || undefined };
  }
  cancel() {
    if (this.state !== 'active') return;
    this.state = 'cancelled';
    // Android leaves the promise unsettled.
    if (!isAndroid) this.reject(new Error('Download was cancelled'));
  }

  /** Delivers `body` from this task's offset up to `end`. */
  receive(body, end = body.length) {
    this.bytes = Buffer.concat([this.bytes, body.subarray(this.bytes.length, end)]);
    if (isAndroid || end === body.length) phone.files.set(this.uri, this.bytes);
    this.options.onProgress({ bytesWritten: this.bytes.length, totalBytes: -1 });
    if (end < body.length) return;
    this.state = 'completed';
    this.resolve(new File(this.uri));
  }
  fail(message) {
    this.state = 'error';
    this.reject(new Error(`Unable to download a file: ${message}`));
  }
}
