import { Readable, type PassThrough } from 'node:stream';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  /** Not iterated until the entries before it are written. */
  content: Iterable<string> | AsyncIterable<Uint8Array | string>;
  /** Images and PDFs are stored as they are. */
  isAlreadyCompressed?: boolean;
}

/** Streams a ZIP with backpressure. A failure of any entry's `content` fails the stream. */
export async function* streamArchive(
  entries: ArchiveEntry[],
): AsyncGenerator<Buffer> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as PassThrough;
  const failOutput = (error: Error) => output.destroy(error);
  zipFile.on('error', failOutput);
  for (const { path, content, isAlreadyCompressed } of entries) {
    zipFile.addReadStreamLazy(
      path,
      { compress: !isAlreadyCompressed },
      provideStream =>
        // yazl does not listen for the errors of a stream that it is given.
        provideStream(
          null,
          Readable.from(content, { objectMode: false }).on('error', failOutput),
        ),
    );
  }
  zipFile.end();
  yield* output;
}
