export { renderBrowserApp } from './browser-app';
