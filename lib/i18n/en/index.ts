export { auth } from './auth';
export { clinical } from './clinical';
export { common } from './common';
export { device } from './device';
export { errors } from './errors';
export { settings } from './settings';
