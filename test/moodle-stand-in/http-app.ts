/** The addresses of Moodle's mobile web service. */
import { Hono, type Context } from 'hono';
import qs from 'qs';
import { authenticateToken, canOpenModule, listModules, Refusal, type Call } from './access';
import { ASSIGNMENT_FUNCTIONS } from './assignment-functions';
import { COURSE_FUNCTIONS } from './course-functions';
import { buildFile, getToken, type Site } from './site';
import { SUBMISSION_FUNCTIONS } from './submission-functions';

const FUNCTIONS: Record<string, (call: Call<never>) => object | null> = {
  ...COURSE_FUNCTIONS,
  ...ASSIGNMENT_FUNCTIONS,
  ...SUBMISSION_FUNCTIONS,
};

const FILE_TYPE_GROUPS = [
  { key: 'document', ext: '.doc .docx .odt .pdf .rtf' },
  { key: 'image', ext: '.gif .jpeg .jpg .png' },
];

async function issueToken(site: Site, http: Context): Promise<Response> {
  const { username, password } = await http.req.parseBody();
  const user = site.users.find(item => item.username === username && item.password === password);
  if (!user) throw new Refusal('invalidlogin');
  if (site.outage === 'service_off') throw new Refusal('servicenotavailable');
  return http.json({ token: getToken(user), privatetoken: null });
}

async function callFunction(site: Site, http: Context): Promise<Response> {
  const params = qs.parse(await http.req.text());
  const user = authenticateToken(site, params.wstoken);
  const name = params.wsfunction as string;
  const handler = FUNCTIONS[name];
  if (!handler) throw new Refusal('invalidrecordunknown');
  await site.beforeCall?.(name);
  const result = handler({ site, user, params: params as never });
  if (site.loseNextReplyOf !== name) return http.json(result);
  site.loseNextReplyOf = null;
  return http.html('<h1>Gateway timeout</h1>', 504);
}

async function receiveUpload(site: Site, http: Context): Promise<Response> {
  const { token, itemid, file_1: file } = await http.req.parseBody();
  if (Number(http.req.header('Content-Length')) > site.maxRequestBytes)
    throw new Refusal('missingparam');
  authenticateToken(site, token);
  if (!(file instanceof File)) return http.json([]);
  const draftId = Number(itemid) || ++site.lastId;
  const files = site.drafts.get(draftId) ?? [];
  const filename = file.name.replace(/[:<>|&'"`]/g, '');
  if (file.size > site.maxUploadBytes) {
    return http.json([{ filename, errortype: 'fileoversized', error: 'Too large' }]);
  }
  if (files.some(other => other.filename === filename)) {
    return http.json([{ filename, errortype: 'filenameexist', error: 'Name taken' }]);
  }
  site.drafts.set(draftId, [...files, buildFile(filename, Buffer.from(await file.arrayBuffer()))]);
  return http.json([{ itemid: draftId, filename, filesize: file.size }]);
}

function serveFile(site: Site, http: Context): Response {
  const user = authenticateToken(site, http.req.query('token'));
  const item = listModules(site).find(({ id }) => id === Number(http.req.param('moduleId')));
  if (item && !canOpenModule(user, item)) throw new Refusal('requireloginerror');
  const file = item?.files.find(({ filename }) => filename === http.req.param('filename'));
  if (!file) return http.json({ error: 'No such file', errorcode: 'filenotfound' }, 404);
  if (file.redirectUrl) return http.redirect(`${file.redirectUrl}?token=${getToken(user)}`);
  return http.body(new Uint8Array(file.content), 200, {
    'Content-Disposition': 'attachment',
    'Content-Type': file.filename.endsWith('.json') ? 'application/json' : 'text/plain',
  });
}

export function createHttpApp(site: Site): Hono {
  const app = new Hono();
  app.use(async (http, next) => {
    if (site.outage === 'maintenance') throw new Refusal('sitemaintenance');
    if (site.outage === 'maintenance_page') return http.html('<h1>Back soon</h1>', 503);
    if (site.outage === 'all_services_off') return http.body(null, 403);
    if (site.outage === 'html') return http.html('<h1>Sign in to the campus network</h1>');
    return site.outage === 'silent' ? new Promise<void>(() => undefined) : next();
  });
  app.post('/login/token.php', http => issueToken(site, http));
  app.post('/webservice/rest/server.php', http => callFunction(site, http));
  app.post('/webservice/upload.php', http => receiveUpload(site, http));
  app.get('/webservice/pluginfile.php/:moduleId/:filename', http => serveFile(site, http));
  app.post('/lib/ajax/service-nologin.php', async http => {
    const [request] = await http.req.json<{ methodname: string }[]>();
    const data =
      request?.methodname === 'tool_mobile_get_public_config'
        ? { typeoflogin: site.typeoflogin }
        : { groups: FILE_TYPE_GROUPS };
    return http.json([{ error: false, data }]);
  });
  app.notFound(http => http.text('This stand-in for Moodle has a web service, but no pages.', 404));
  app.onError((error, http) => {
    if (!(error instanceof Refusal)) throw error;
    const isFunctionCall = http.req.path.endsWith('/server.php');
    const text = isFunctionCall
      ? { exception: 'moodle_exception', message: 'Refused' }
      : { error: 'Refused' };
    return http.json({ ...text, errorcode: error.message });
  });
  return app;
}
