/** Removes a GIF's metadata block by block. Re-encoding it would take seconds and lose quality. */

const HEADER_BYTES = 13;
const SCREEN_FLAGS_OFFSET = 10;
const IMAGE_DESCRIPTOR_BYTES = 10;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const LOOP_EXTENSION_PREFIX = Buffer.from('\x21\xff\x0bNETSCAPE2.0', 'latin1');

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

function findSubBlocksEnd(gif: Buffer, start: number): number {
  let offset = start;
  while (gif.readUInt8(offset) > 0) offset += gif.readUInt8(offset) + 1;
  return offset + 1;
}

function findBlockEnd(gif: Buffer, start: number): number {
  if (gif[start] === EXTENSION_INTRODUCER) return findSubBlocksEnd(gif, start + 2);
  if (gif[start] !== IMAGE_SEPARATOR) throw new Error(`Unknown GIF block at offset ${start}`);
  const descriptorEnd = start + IMAGE_DESCRIPTOR_BYTES;
  const codeSizeOffset = descriptorEnd + getColorTableBytes(gif.readUInt8(descriptorEnd - 1));
  return findSubBlocksEnd(gif, codeSizeOffset + 1);
}

/** Frames, their timing and the loop count, as opposed to comments, XMP and colour profiles. */
function isAnimationBlock(gif: Buffer, start: number): boolean {
  return (
    gif[start] === IMAGE_SEPARATOR ||
    gif[start + 1] === GRAPHIC_CONTROL_LABEL ||
    LOOP_EXTENSION_PREFIX.every((byte, index) => gif[start + index] === byte)
  );
}

/** Throws if a block of `gif` is truncated or unknown. */
export function removeGifMetadata(gif: Buffer): Buffer {
  const output = Buffer.alloc(gif.length + 1);
  let offset = HEADER_BYTES + getColorTableBytes(gif.readUInt8(SCREEN_FLAGS_OFFSET));
  let outputBytes = gif.copy(output, 0, 0, offset);
  while (offset < gif.length && gif[offset] !== TRAILER) {
    const end = findBlockEnd(gif, offset);
    if (isAnimationBlock(gif, offset)) outputBytes += gif.copy(output, outputBytes, offset, end);
    offset = end;
  }
  return output.subarray(0, output.writeUInt8(TRAILER, outputBytes));
}
