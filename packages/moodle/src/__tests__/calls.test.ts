import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startMoodleForFile } from '@halaqa/test/moodle';
import { addCourse, addModule, addUser, buildFile, getToken } from '@halaqa/test/moodle-stand-in';
import * as moodle from '..';

const site = await startMoodleForFile();
const openSession = user => ({
  url: site.url,
  timeoutMs: 60_000,
  token: getToken(user),
  language: 'en',
});
const teacher = addUser(site);
const session = openSession(teacher);

async function startOtherServer(respond = response => response.end()) {
  const requestUrls = [];
  const server = createServer((request, response) => {
    requestUrls.push(request.url);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requestUrls };
}

async function listFile(storedFile) {
  const course = addCourse(site, 'Files', [[teacher, 'editingteacher']]);
  addModule(site, course, { files: [storedFile] });
  return (await moodle.listMaterials(session, course.id))[0].modules.at(-1).files[0];
}

describe('a call', () => {
  it.each([
    ['maintenance', 'maintenance'],
    ['maintenance_page', 'maintenance'],
    ['service_off', 'service_disabled'],
    ['all_services_off', 'service_disabled'],
    ['html', 'invalid_response'],
  ])('reports the outage %s as %s', async (outage, fault) => {
    site.outage = outage;
    await expect(moodle.getTokenUser(session)).rejects.toMatchObject({ fault });
  });

  it('times out when Moodle never answers', async () => {
    site.outage = 'silent';
    await expect(moodle.getTokenUser({ ...session, timeoutMs: 50 })).rejects.toMatchObject({
      fault: 'unreachable',
    });
  });

  it('tells an expired token from a disabled service at the first call', async () => {
    const expired = openSession(addUser(site, { isTokenExpired: true }));
    await expect(moodle.getTokenUser(expired)).rejects.toMatchObject({ fault: 'invalid_token' });
  });

  it('rejects an oversized response', async () => {
    const body = JSON.stringify({ userid: 1, username: 'x'.repeat(17 * 2 ** 20) });
    const { url } = await startOtherServer(response => response.end(body));
    await expect(moodle.getTokenUser({ ...session, url })).rejects.toMatchObject({
      fault: 'invalid_response',
    });
  });

  it('follows no redirect', async () => {
    const other = await startOtherServer();
    const { url } = await startOtherServer(response =>
      response.writeHead(307, { Location: other.url }).end()
    );
    await expect(moodle.getTokenUser({ ...session, url })).rejects.toThrow('307');
    expect(other.requestUrls).toEqual([]);
  });

  it('reads an empty list with a warning as a refusal', async () => {
    const course = addCourse(site, 'Not mine', []);
    await expect(moodle.listAssignments(session, course.id)).rejects.toMatchObject({
      fault: 'refused',
    });
  });
});

describe('downloadFile', () => {
  it('delivers a JSON file that looks like a refusal', async () => {
    const content = '{"error":"x","errorcode":"invalidtoken"}';
    const file = await listFile(buildFile('بيانات.json', content));
    expect(await readText((await moodle.downloadFile(session, file, 100)).content)).toBe(content);
  });

  it('rejects a refusal that looks like a JSON file', async () => {
    const file = await listFile(buildFile('notes.txt'));
    await expect(moodle.downloadFile(openSession(addUser(site)), file, 100)).rejects.toMatchObject({
      fault: 'refused',
    });
  });

  it('rejects a missing file', async () => {
    const file = await listFile(buildFile('notes.txt'));
    const missing = { ...file, url: file.url.replace('notes', 'other') };
    await expect(moodle.downloadFile(session, missing, 100)).rejects.toThrow('filenotfound');
  });

  it('rejects a file over the limit', async () => {
    const file = await listFile(buildFile('notes.txt'));
    await expect(moodle.downloadFile(session, file, 3)).rejects.toMatchObject({
      fault: 'too_large',
    });
  });

  it('fails when the content ends early', async () => {
    const { url } = await startOtherServer(response => {
      response.writeHead(200, { 'Content-Disposition': 'attachment' }).write('half');
      response.end();
    });
    const file = { url: `${url}/webservice/pluginfile.php/1/a.txt`, sizeBytes: 8 };
    const { content } = await moodle.downloadFile({ ...session, url }, file, 100);
    await expect(readText(content)).rejects.toMatchObject({ fault: 'invalid_response' });
  });

  it.each(['fileurl', 'redirectUrl'])('sends nothing to another host named by %s', async field => {
    const other = await startOtherServer();
    const file = await listFile({
      ...buildFile('a.txt'),
      [field]: `${other.url}/webservice/pluginfile.php/1`,
    });
    await expect(moodle.downloadFile(session, file, 100)).rejects.toMatchObject({
      fault: 'refused',
    });
    expect(other.requestUrls).toEqual([]);
  });
});

describe('resolveExtensions', () => {
  it.each([
    ['', []],
    ['*', []],
    ['.PDF, py', ['.pdf', '.py']],
    ['application/pdf,image/png', ['.pdf', '.png']],
    ['document', ['.doc', '.docx', '.odt', '.pdf', '.rtf']],
  ])('expands "%s"', async (typeList, expected) => {
    expect(await moodle.resolveExtensions(session, typeList)).toEqual(expected);
  });
});

describe('getRoster', () => {
  it('reads every page, without suspended enrolments', async () => {
    const students = Array.from({ length: 1000 }, () => [addUser(site), 'student']);
    const course = addCourse(site, 'Large', [
      [teacher, 'editingteacher'],
      [addUser(site), 'suspended'],
      ...students,
    ]);
    expect((await moodle.getRoster(session, course.id)).users).toHaveLength(1000);
  });
});
