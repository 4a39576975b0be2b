// Every path is relative to the private folder and made of generated names.

export const INBOX = 'inbox';

export const pathIn = (folder, name) => `${folder}/${name}`;

export const renditionPath = ({ stem, extension }, level, part) => `${stem}-${level}-${part}.${extension}`;

export const thumbnailPath = ({ stem, extension }) =>
  extension === 'pdf' ? null : `${stem}-thumbnail.${extension}`;

export const preparedPaths = (prepared) =>
  [
    thumbnailPath(prepared),
    ...prepared.bytes.flatMap((parts, level) => parts.map((_, part) => renditionPath(prepared, level, part))),
  ].filter(Boolean);

export const pathsInUse = (evidence, packets) => [
  ...evidence.flatMap((file) => [file.relativePath, ...preparedPaths(file.prepared)]),
  ...packets.flatMap((packet) => [packet.filePath, packet.uploadPath]),
];
