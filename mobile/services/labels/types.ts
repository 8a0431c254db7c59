export type LabelFormat = 'pdf' | 'png';

export interface LabelFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** One thing that this platform can do with a label. */
export interface LabelAction {
  kind: 'print' | 'share' | 'download';
  format: LabelFormat;
  run(file: LabelFile): Promise<void>;
}
