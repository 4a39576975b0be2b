export { useFileFlags } from './useFileFlags';
