// 60 characters of four bytes and an extension stay within the limit of 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;
// Control and text-direction characters, path separators, and what java.net.URI rejects.
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]{}^`]/g;
const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{1,4})$/i;
const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['application/pdf', 'pdf'],
  ['application/zip', 'zip'],
  ['application/epub+zip', 'epub'],
  ['application/msword', 'doc'],
  [`${OFFICE_MIME_PREFIX}.wordprocessingml.document`, 'docx'],
  [`${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`, 'xlsx'],
  [`${OFFICE_MIME_PREFIX}.presentationml.presentation`, 'pptx'],
  ['audio/mpeg', 'mp3'],
  ['audio/mp4', 'm4a'],
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['text/csv', 'csv'],
  ['text/plain', 'txt'],
  ['video/mp4', 'mp4'],
]);

interface NamedFile {
  name: string;
  url: string;
  mime: string;
}

/** `Application/PDF; charset=utf-8` gives `application/pdf`. */
export const normalizeMimeType = (mimeType: string): string =>
  mimeType.replace(/;.*/, '').trim().toLowerCase();

/** The extension of the MIME type, or else of the name, or else of the URL's path. */
export const getFileExtension = ({ name, url, mime }: NamedFile): string | undefined => {
  const urlPath = url.replace(/^\w+:\/\/[^/]*|[?#].*/g, '');
  return (
    EXTENSIONS_BY_MIME_TYPE.get(normalizeMimeType(mime)) ??
    (EXTENSION_PATTERN.exec(name.trim()) ?? EXTENSION_PATTERN.exec(urlPath))?.[1]?.toLowerCase()
  );
};

/** A name that is safe as one path segment and ends in the extension that viewers select by. */
export const sanitizeFileName = (file: NamedFile): string => {
  const extension = getFileExtension(file);
  const suffix = extension ? `.${extension}` : '';
  const safeName = file.name.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  const hasSuffix = suffix !== '' && safeName.toLowerCase().endsWith(suffix);
  const baseName = (hasSuffix ? safeName.slice(0, -suffix.length) : safeName).replace(/^[. ]+/, '');
  const shortName = [...baseName]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return (shortName || 'Attachment') + suffix;
};
