export const CAPTURED_URI = 'file:///cache/capture.png';

export const createFakeViewCapture = () => ({ capturePng: jest.fn(async () => CAPTURED_URI) });
