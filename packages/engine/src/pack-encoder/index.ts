export { encodePack } from './encode-pack';
