/** The browser app's entry point for `PUSH_SERVICE=scripted`. A test drives `pushService`. */
import { renderBrowserApp } from '@halaqa/web';
import { createScriptedPushService } from './scripted-push-service';

globalThis.pushService = createScriptedPushService();
renderBrowserApp(globalThis.pushService);
