/** The phone app's entry point for `PUSH_SERVICE=scripted`. A debugger drives `pushService`. */
import { registerPhoneApp } from '@halaqa/mobile';
import { createScriptedPushService } from './scripted-push-service';

globalThis.pushService = createScriptedPushService();
registerPhoneApp(globalThis.pushService);
