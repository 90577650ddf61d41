/** Reads a zip with a second library, independent of the one that wrote it. */
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

const UTF8_FLAG = 0x800;

export async function readZipEntries(bytes: Buffer | ArrayBuffer) {
  const zip = await promisify(yauzl.fromBuffer)(Buffer.from(bytes), { lazyEntries: true });
  const entries = [];
  await new Promise((resolve, reject) => {
    zip.on('end', resolve).on('error', reject);
    zip.on('entry', entry => {
      entries.push(entry);
      zip.readEntry();
    });
    zip.readEntry();
  });
  return Promise.all(
    entries.map(async entry => ({
      name: entry.fileName,
      content: await buffer(await promisify(zip.openReadStream).call(zip, entry)),
      hasUtf8Flag: (entry.generalPurposeBitFlag & UTF8_FLAG) !== 0,
      isCompressed: entry.compressionMethod !== 0,
    }))
  );
}
