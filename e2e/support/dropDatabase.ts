export {dropDatabase as default} from './database';
