import 'tsx/cjs';

export { default } from '../app.config';
