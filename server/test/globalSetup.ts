export { requirePostgres as setup } from '../dev/databases';
