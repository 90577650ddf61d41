/** The stand-in's data. Tests read and change it directly. Field names are Moodle's own. */
import { createHash } from 'node:crypto';

export interface User {
  id: number;
  username: string;
  password: string;
  fullname: string;
  email: string;
  /** Changes with each expiry. The same generation always gives the same token. */
  tokenGeneration: number;
  isTokenExpired: boolean;
}

export interface StoredFile {
  filename: string;
  content: Buffer;
  timemodified: number;
  /** Replaces the address that the site reports for the file. */
  fileurl?: string;
  redirectUrl?: string;
}

export interface Submission {
  status: 'new' | 'draft' | 'submitted';
  files: StoredFile[];
  onlineText?: string;
  /** The pictures that the online text embeds. */
  textFiles?: StoredFile[];
}

export interface Grade {
  points: number | null;
  comment: string;
  isLocked?: boolean;
  isOverridden?: boolean;
}

export const ASSIGNMENT_DEFAULTS = {
  intro: '',
  activity: '',
  duedate: 0,
  allowsubmissionsfromdate: 0,
  cutoffdate: 0,
  timelimit: 0,
  grade: 100,
  submissiondrafts: 0,
  submissionattachments: 0,
  requiresubmissionstatement: 0,
  teamsubmission: 0,
  blindmarking: 0,
  markingworkflow: 0,
  acceptsFiles: true,
  acceptsComments: true,
  hasRubric: false,
  maxfilesubmissions: 20,
  maxsubmissionsizebytes: 30 * 2 ** 20,
  filetypeslist: '',
};
export type AssignmentSettings = typeof ASSIGNMENT_DEFAULTS;

export interface Module {
  id: number;
  instance: number;
  modname: string;
  name: string;
  visible: number;
  visibleoncoursepage: number;
  /** The stand-in lets no student pass a restriction. */
  availability: string | null;
  course: Course;
  section: Section;
  files: StoredFile[];
}

export interface Assignment extends Module, AssignmentSettings {
  overrides: Map<User, Partial<AssignmentSettings>>;
  /** Extended due dates. They also move the cut-off, but show only in a submission's status. */
  extensions: Map<User, number>;
  submissions: Map<User, Submission>;
  grades: Map<User, Grade>;
}

export interface Section {
  id: number;
  name: string;
  visible: number;
  availabilityinfo?: string;
  /** The only students whom a group restriction admits. A teacher's contents do not show it. */
  groupMembers?: User[];
  /** The `subsection` module that holds this section. */
  parent?: Module;
}

export interface Discussion {
  discussion: number;
  subject: string;
  message: string;
  userfullname: string;
  groupid: number;
  created: number;
  timestart: number;
  timeend: number;
}

export type Role = 'editingteacher' | 'teacher' | 'student' | 'suspended';

export interface Course {
  id: number;
  fullname: string;
  visible: number;
  roles: Map<User, Role>;
  /** With separate groups, the only users that a roster lists. */
  teacherGroup?: User[];
  sections: Section[];
  modules: Module[];
  discussions: Discussion[];
}

export type Outage =
  'maintenance' | 'maintenance_page' | 'service_off' | 'all_services_off' | 'html' | 'silent';

export interface Site {
  url: string;
  lastId: number;
  users: User[];
  courses: Course[];
  drafts: Map<number, StoredFile[]>;
  typeoflogin: number;
  maxUploadBytes: number;
  maxRequestBytes: number;
  outage: Outage | null;
  /** The function whose next call takes effect, but is answered with a gateway error. */
  loseNextReplyOf: string | null;
  /** Runs before each function call, to let a test change something at that moment. */
  beforeCall: ((functionName: string) => Promise<void> | void) | null;
}

export function getUnixTime(offsetDays = 0): number {
  return Math.floor(Date.now() / 1000) + offsetDays * 86_400;
}

export function getToken(user: User): string {
  return createHash('md5').update(`${user.username}:${user.tokenGeneration}`).digest('hex');
}

export function buildFile(filename: string, content: string | Buffer = filename): StoredFile {
  return { filename, content: Buffer.from(content), timemodified: getUnixTime() };
}

export function isAssignment(item: Module): item is Assignment {
  return item.modname === 'assign';
}
