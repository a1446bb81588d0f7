import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate/browser';

/** Undoes scripts/lib/packCatalogs.cjs. The JSON inside is all ASCII, so bytes and characters are the same. */
export const unpack = (packed) => JSON.parse(strFromU8(inflateSync(toByteArray(packed)), true));
