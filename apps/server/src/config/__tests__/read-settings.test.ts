import { describe, expect, it } from 'vitest';
import { readSettings } from '../read-settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://halaqa@localhost/halaqa',
  AUTH_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'halaqa@university.test',
  PUBLIC_URL: 'https://halaqa.university.test/',
};

describe('readSettings', () => {
  it('defaults to loopback and port 3000', () => {
    expect(readSettings({ ...REQUIRED_SETTINGS, PORT: '' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
    });
  });

  it.each(Object.keys(REQUIRED_SETTINGS))('names a missing %s', name => {
    expect(() => readSettings({})).toThrow(`${name}: is required`);
  });

  it('names every invalid setting at once', () => {
    expect(() =>
      readSettings({ ...REQUIRED_SETTINGS, AUTH_SECRET: 'short', PORT: 'http' })
    ).toThrow(/AUTH_SECRET: must have.*PORT: must be/s);
  });

  it('requires the other S3 settings once one is set', () => {
    expect(() => readSettings({ ...REQUIRED_SETTINGS, S3_BUCKET: 'halaqa' })).toThrow(
      /S3_ENDPOINT: is required.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s
    );
  });

  it('reads a domain list as people write it', () => {
    const settings = readSettings({
      ...REQUIRED_SETTINGS,
      SIGNUP_EMAIL_DOMAINS: '@Uni.edu, students.uni.edu',
    });
    expect(settings.SIGNUP_EMAIL_DOMAINS).toEqual(['uni.edu', 'students.uni.edu']);
  });
});
