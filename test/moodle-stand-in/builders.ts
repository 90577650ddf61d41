/** Adds users, courses and their content to the stand-in. */
import {
  ASSIGNMENT_DEFAULTS,
  getUnixTime,
  type Assignment,
  type Course,
  type Discussion,
  type Module,
  type Role,
  type Section,
  type Site,
  type User,
} from './site';

export function addUser(site: Site, values: Partial<User> = {}): User {
  const id = ++site.lastId;
  const user = {
    id,
    username: `user${id}`,
    password: `password of ${id}`,
    fullname: `Moodle User ${id}`,
    email: `user${id}@moodle.test`,
    tokenGeneration: 0,
    isTokenExpired: false,
    ...values,
  };
  site.users.push(user);
  return user;
}

export function addSection(site: Site, course: Course, values: Partial<Section> = {}): Section {
  const section = { id: ++site.lastId, name: 'Topic', visible: 1, ...values };
  course.sections.push(section);
  return section;
}

export function addModule(site: Site, course: Course, values: Partial<Module> = {}): Module {
  const item = {
    id: ++site.lastId,
    instance: ++site.lastId,
    modname: 'resource',
    name: 'Reading',
    visible: 1,
    visibleoncoursepage: 1,
    availability: null,
    course,
    section: course.sections[0] ?? addSection(site, course, { name: 'General' }),
    files: [],
    ...values,
  };
  course.modules.push(item);
  return item;
}

export function addCourse(site: Site, fullname: string, roles: [User, Role][]): Course {
  const course: Course = {
    id: ++site.lastId,
    fullname,
    visible: 1,
    roles: new Map(roles),
    sections: [],
    modules: [],
    discussions: [],
  };
  site.courses.push(course);
  addModule(site, course, { modname: 'forum', name: 'Announcements' });
  return course;
}

export function addAssignment(
  site: Site,
  course: Course,
  values: Partial<Assignment> = {}
): Assignment {
  return Object.assign(addModule(site, course, { modname: 'assign', name: 'Problem set' }), {
    ...ASSIGNMENT_DEFAULTS,
    duedate: getUnixTime(7),
    overrides: new Map(),
    extensions: new Map(),
    submissions: new Map(),
    grades: new Map(),
    ...values,
  });
}

export function addAnnouncement(
  site: Site,
  course: Course,
  values: Partial<Discussion> = {}
): Discussion {
  const discussion = {
    discussion: ++site.lastId,
    subject: 'Notice',
    message: '<p>Details follow.</p>',
    userfullname: 'Course Author',
    groupid: -1,
    created: getUnixTime(),
    timestart: 0,
    timeend: 0,
    ...values,
  };
  course.discussions.push(discussion);
  return discussion;
}
