/** Reads a course's sections and modules: as materials, and to decide what students may see. */
import * as z from 'zod';
import { admitsEveryone } from './availability';
import { FileSchema, FlagSchema, type MoodleFile } from './fields';
import { convertToName, RAW_TEXT_PARAMS } from './text';
import { callFunction, type MoodleSession } from './transport';

/** Other modules, such as pages and books, list generated parts of themselves as files. */
const FILE_MODULE_NAMES = ['resource', 'folder'];

const VisibilitySchema = z.object({
  id: z.number(),
  name: z.string(),
  visible: FlagSchema,
  uservisible: FlagSchema,
  availabilityinfo: z.string().nullish(),
});

const ModuleSchema = VisibilitySchema.extend({
  modname: z.string(),
  instance: z.number(),
  visibleoncoursepage: FlagSchema,
  availability: z.string().nullish(),
  url: z.string().nullish(),
  contents: z.array(z.unknown()).default([]),
});
type Module = z.infer<typeof ModuleSchema>;

const SectionSchema = VisibilitySchema.extend({
  component: z.string().nullish(),
  itemid: z.number().nullish(),
  modules: z.array(ModuleSchema),
});
type Section = z.infer<typeof SectionSchema>;

function getSections(session: MoodleSession, courseId: number): Promise<Section[]> {
  // Section names ignore the raw setting; the site's own filter chooses their language.
  const params = { courseid: courseId, moodlewssettinglang: session.language, ...RAW_TEXT_PARAMS };
  return callFunction(session, 'core_course_get_contents', params, z.array(SectionSchema));
}

/** Keeps what is admitted together with all that contains it. Subsections follow their parent. */
function filterSections(
  sections: Section[],
  isAdmitted: (item: Section | Module) => boolean
): Section[] {
  function visitSection(section: Section): Section[] {
    if (!isAdmitted(section)) return [];
    const modules = section.modules.filter(item => item.visibleoncoursepage && isAdmitted(item));
    const subsections = modules.flatMap(({ modname, instance }) =>
      sections.filter(child => child.component === `mod_${modname}` && child.itemid === instance)
    );
    return [{ ...section, modules }, ...subsections.flatMap(visitSection)];
  }
  return sections.filter(section => !section.component).flatMap(visitSection);
}

/**
 * Maps each module on which a teacher sees no restriction to its section's id. This does not
 * prove that students can open it: Moodle reveals few of a section's restrictions.
 */
export async function findUnrestrictedModules(
  session: MoodleSession,
  courseId: number,
  nowMs: number
): Promise<Map<number, number>> {
  const sections = filterSections(await getSections(session, courseId), item => {
    if (!item.visible || !item.uservisible) return false;
    return 'availability' in item
      ? admitsEveryone(item.availability, nowMs)
      : !item.availabilityinfo;
  });
  return new Map(sections.flatMap(section => section.modules.map(({ id }) => [id, section.id])));
}

export interface MaterialSection {
  id: number;
  name: string;
  modules: { id: number; name: string; url: string; files: MoodleFile[] }[];
}

function listModuleFiles({ modname, contents }: Module): MoodleFile[] {
  if (!FILE_MODULE_NAMES.includes(modname)) return [];
  return contents.flatMap(entry => FileSchema.safeParse(entry).data ?? []);
}

/** Lists what the session's own user may open from the course page. */
export async function listMaterials(
  session: MoodleSession,
  courseId: number
): Promise<MaterialSection[]> {
  return filterSections(await getSections(session, courseId), item => item.uservisible)
    .map(section => ({
      id: section.id,
      name: convertToName(section.name, session.language),
      modules: section.modules
        .filter(item => item.modname !== 'subsection' && (item.url || item.contents.length > 0))
        .map(item => ({
          id: item.id,
          name: convertToName(item.name, session.language),
          url: `${session.url}/mod/${item.modname}/view.php?id=${item.id}`,
          files: listModuleFiles(item),
        })),
    }))
    .filter(section => section.modules.length > 0);
}
