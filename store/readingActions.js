import { readForSearch, readPicked } from '../pipeline/reading/wholeFiles';
import { Problem } from '../utils/problem';

const MOST_NOTICE_FILES = 3;

export function createReadingActions({ device }, reader) {
  async function textOf(sources) {
    const texts = await Promise.all(sources.map((source) => readPicked(device, source)));
    const text = texts.join('\n').trim();
    if (!text)
      throw new Problem('No writing could be read in it. Copy the notice’s text and paste it instead.');
    return text;
  }

  return {
    /** Has this case's pages read from now on, in place of the last one's. */
    readAlong: reader.follow,
    readPage: reader.readPage,
    readForSearch: (file, options) => readForSearch(device.engine, file, options),

    /** `picker` is 'library' or 'document'. Resolves to null when the merchant backs out. */
    async readNoticeFile(picker) {
      const sources = await device.pickers[picker]();
      try {
        return sources.length ? await textOf(sources.slice(0, MOST_NOTICE_FILES)) : null;
      } finally {
        await Promise.allSettled(sources.map(device.files.incoming.discard));
      }
    },
  };
}
