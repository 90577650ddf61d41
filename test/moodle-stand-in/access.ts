/** The stand-in's permission checks, and what all its functions share. */
import {
  getToken,
  getUnixTime,
  isAssignment,
  type Assignment,
  type Course,
  type Module,
  type Section,
  type Site,
  type StoredFile,
  type User,
} from './site';

/** Sent to the caller with HTTP status 200. The message is Moodle's `errorcode`. */
export class Refusal extends Error {}

export interface Call<Params = Record<string, string | undefined>> {
  site: Site;
  user: User;
  params: Params & { moodlewssettingraw?: string };
}

export function authenticateToken(site: Site, token: unknown): User {
  const user = site.users.find(candidate => getToken(candidate) === token);
  if (!user) throw new Refusal('invalidtoken');
  if (user.isTokenExpired) {
    user.isTokenExpired = false;
    user.tokenGeneration += 1;
    throw new Refusal('accessexception');
  }
  if (site.outage === 'service_off') throw new Refusal('accessexception');
  return user;
}

export function isTeacher(user: User, course: Course): boolean {
  return course.roles.get(user)?.endsWith('teacher') ?? false;
}

export function canOpenCourse(user: User, course: Course): boolean {
  return isTeacher(user, course) || (course.roles.get(user) === 'student' && course.visible === 1);
}

export function canOpenSection(user: User, course: Course, section: Section): boolean {
  if (isTeacher(user, course)) return true;
  const isAdmitted = !section.availabilityinfo && (section.groupMembers?.includes(user) ?? true);
  return (
    section.visible === 1 && isAdmitted && (!section.parent || canOpenModule(user, section.parent))
  );
}

export function canOpenModule(
  user: User,
  { course, section, visible, availability }: Module
): boolean {
  if (!canOpenCourse(user, course) || !canOpenSection(user, course, section)) return false;
  return isTeacher(user, course) || (visible === 1 && !availability);
}

export function requireCourse({ site, user }: Call<object>, id: unknown): Course {
  const course = site.courses.find(candidate => candidate.id === Number(id));
  if (!course || !canOpenCourse(user, course)) throw new Refusal('errorcoursecontextnotvalid');
  return course;
}

export function listModules(site: Site): Module[] {
  return site.courses.flatMap(course => course.modules);
}

export function requireAssignment({ site, user }: Call<object>, id: unknown): Assignment {
  const item = listModules(site).find(candidate => candidate.instance === Number(id));
  if (!item || !isAssignment(item)) throw new Refusal('invalidrecordunknown');
  if (!canOpenModule(user, item)) throw new Refusal('requireloginerror');
  return item;
}

export function requireUser(site: Site, id: unknown): User {
  const user = site.users.find(candidate => candidate.id === Number(id));
  if (!user) throw new Refusal('invaliduser');
  return user;
}

export function applyOverrides(assignment: Assignment, user: User): Assignment {
  return { ...assignment, ...assignment.overrides.get(user) };
}

export function isOpenFor(assignment: Assignment, user: User): boolean {
  const { allowsubmissionsfromdate, cutoffdate } = applyOverrides(assignment, user);
  const closingTime = Math.max(cutoffdate || Infinity, assignment.extensions.get(user) ?? 0);
  return allowsubmissionsfromdate <= getUnixTime() && getUnixTime() <= closingTime;
}

/** Without the raw setting, a name loses its language markup and is escaped. */
export function formatName({ params }: Call<object>, name: string): string {
  if (params.moodlewssettingraw === 'true') return name;
  return name.replace(/<[^>]*>/g, '').replaceAll('&', '&amp;');
}

export function describeFile(site: Site, item: Module, file: StoredFile): object {
  const { filename, timemodified } = file;
  const path = `/webservice/pluginfile.php/${item.id}/${encodeURIComponent(filename)}`;
  const fileurl = file.fileurl ?? `${site.url}${path}?forcedownload=1`;
  return { filename, filepath: '/', filesize: file.content.length, fileurl, timemodified };
}
