/** The plain entry point, for `PUSH_SERVICE=none`. */
import { renderBrowserApp } from './browser-app';

renderBrowserApp();
