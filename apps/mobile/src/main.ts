/** The release entry point. */
import { registerPhoneApp } from './phone-app';

registerPhoneApp();
