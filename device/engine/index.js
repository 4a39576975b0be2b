import { files } from '../files';
import { createEngine } from './client';
import { pieceOf, send } from './originals';
import { connect } from './view';

const sizeOf = ({ path, incoming }) => (path ? files.sizeOf(path) : files.incoming.sizeOf(incoming));

export const engine = createEngine({ connect, send, pieceOf, sizeOf });
