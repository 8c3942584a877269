export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as legal } from './legal.json';
export { default as settings } from './settings.json';
