/** The stand-in's web service functions for users, courses and forums. */
import {
  canOpenCourse,
  canOpenModule,
  canOpenSection,
  describeFile,
  formatName,
  isTeacher,
  listModules,
  Refusal,
  requireCourse,
  type Call,
} from './access';
import { isAssignment, type Module } from './site';

function describeModule(call: Call, item: Module): object {
  const { site, user } = call;
  const { id, instance, modname, visible, visibleoncoursepage, availability } = item;
  const uservisible = canOpenModule(user, item);
  return {
    id,
    instance,
    modname,
    visible,
    visibleoncoursepage,
    uservisible,
    name: formatName(call, item.name),
    url: `${site.url}/mod/${modname}/view.php?id=${id}`,
    availability: item.course.roles.get(user) === 'editingteacher' ? availability : undefined,
    contents:
      uservisible && !isAssignment(item)
        ? item.files.map(file => ({ type: 'file', ...describeFile(site, item, file) }))
        : undefined,
  };
}

function getContents(call: Call): object[] {
  const course = requireCourse(call, call.params.courseid);
  const isListed = ({ visible }: { visible: number }): boolean =>
    visible === 1 || isTeacher(call.user, course);
  return course.sections.filter(isListed).map(section => {
    const { id, name, visible, availabilityinfo, parent } = section;
    const uservisible = canOpenSection(call.user, course, section);
    return {
      id,
      name,
      visible,
      availabilityinfo,
      uservisible,
      component: parent ? 'mod_subsection' : null,
      itemid: parent?.instance ?? null,
      modules: course.modules
        .filter(item => uservisible && item.section === section && isListed(item))
        .map(item => describeModule(call, item)),
    };
  });
}

function getEnrolledUsers(
  call: Call<{ courseid: string; options: { name: string; value: string }[] }>
): object[] {
  const course = requireCourse(call, call.params.courseid);
  const options = new Map(call.params.options.map(({ name, value }) => [name, value]));
  if (options.has('onlyactive') && course.roles.get(call.user) !== 'editingteacher') {
    throw new Refusal('nopermissions');
  }
  const offset = Number(options.get('limitfrom') ?? 0);
  return [...course.roles]
    .filter(([, role]) => !options.has('onlyactive') || role !== 'suspended')
    .filter(([user]) => !options.has('withcapability') || !isTeacher(user, course))
    .filter(([user]) => course.teacherGroup?.includes(user) ?? true)
    .slice(offset, offset + Number(options.get('limitnumber') ?? Infinity))
    .map(([{ id, fullname, email }]) => ({ id, fullname, email }));
}

export const COURSE_FUNCTIONS = {
  core_webservice_get_site_info: ({ user }: Call): object => ({
    userid: user.id,
    username: user.username,
  }),
  core_enrol_get_users_courses: (call: Call): object =>
    call.site.courses
      .filter(course => canOpenCourse(call.user, course))
      .map(({ id, fullname, visible }) => ({ id, visible, fullname: formatName(call, fullname) })),
  core_course_search_courses: ({ site, user }: Call): object => ({
    courses: site.courses.filter(course => isTeacher(user, course)).map(({ id }) => ({ id })),
  }),
  core_course_get_contents: getContents,
  core_course_get_course_module({ site, user, params }: Call): object {
    const item = listModules(site).find(({ id }) => id === Number(params.cmid));
    if (!item || !canOpenModule(user, item)) throw new Refusal('requireloginerror');
    if (item.course.roles.get(user) !== 'editingteacher') return { cm: { id: item.id } };
    const method = isAssignment(item) && item.hasRubric ? 'rubric' : null;
    return { cm: { id: item.id, advancedgrading: [{ area: 'submissions', method }] } };
  },
  core_enrol_get_enrolled_users: getEnrolledUsers,
  mod_forum_get_forums_by_courses: (call: Call<{ courseids: string[] }>): object =>
    requireCourse(call, call.params.courseids[0])
      .modules.filter(item => item.modname === 'forum' && canOpenModule(call.user, item))
      .map(({ id, instance }) => ({ id: instance, cmid: id, type: 'news' })),
  mod_forum_get_forum_discussions(call: Call): object {
    const forum = listModules(call.site).find(
      item => item.instance === Number(call.params.forumid)
    );
    if (!forum || !isTeacher(call.user, forum.course)) throw new Refusal('requireloginerror');
    const discussions = forum.course.discussions.map(discussion => ({
      ...discussion,
      subject: formatName(call, discussion.subject),
      messageformat: 1,
    }));
    return { discussions: discussions.reverse(), warnings: [] };
  },
};
