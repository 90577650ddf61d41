export { createI18n, getTranslator, TEXTS, type Translator } from './translator';
