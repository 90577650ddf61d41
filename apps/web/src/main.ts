/** The release entry point. */
import { renderBrowserApp } from './browser-app';

renderBrowserApp();
