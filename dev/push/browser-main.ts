/** The browser app's entry point for `PUSH_SERVICE=local`. */
import { renderBrowserApp } from '@halaqa/web';
import { createBrowserPresenter, isNotificationApiAvailable } from './browser-presenter';
import { createLocalPushService } from './local-push-service';

renderBrowserApp(
  isNotificationApiAvailable() ? createLocalPushService(createBrowserPresenter()) : undefined
);
