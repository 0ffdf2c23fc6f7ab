export { auth } from './auth';
export { clinical } from './clinical';
export { common } from './common';
