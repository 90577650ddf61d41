export { registerPhoneApp } from './phone-app';
