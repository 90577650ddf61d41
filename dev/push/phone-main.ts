/** The phone app's entry point for `PUSH_SERVICE=local`. */
import { registerPhoneApp } from '@halaqa/mobile';
import { createLocalPushService } from './local-push-service';
import { phonePresenter } from './phone-presenter';

registerPhoneApp(createLocalPushService(phonePresenter));
