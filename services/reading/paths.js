const readingStem = ({ relativePath }) => `${relativePath.replace(/\.\w+$/, '')}-read-`;

/** A page that is turned is read again, since writing on its side is not recognised. */
export const readingPath = (file, page) => `${readingStem(file)}${page}-${file.rotation}.json`;

export const isReadingOf = (file, path) => path.startsWith(readingStem(file));
