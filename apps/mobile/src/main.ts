/** The plain entry point, for `PUSH_SERVICE=none`. */
import { registerPhoneApp } from './index';

registerPhoneApp();
