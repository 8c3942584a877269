export { getInterfaceLanguage } from './getInterfaceLanguage';
export { initI18n } from './initI18n';
export { translateError } from './translateError';
