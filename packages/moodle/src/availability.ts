/** Evaluates a module's access restrictions, which Moodle sends as JSON text. */
import * as z from 'zod';

const DateConditionSchema = z.object({
  type: z.literal('date'),
  d: z.enum(['>=', '<']),
  t: z.number(),
});
const ConditionTreeSchema = z.object({
  op: z.enum(['&', '|', '!&', '!|']),
  c: z.array(z.unknown()),
});

/** Returns null if the result depends on the student, as it does for a group or a grade. */
function evaluateCondition(condition: unknown, nowMs: number): boolean | null {
  const date = DateConditionSchema.safeParse(condition).data;
  if (date) return date.d === '>=' ? nowMs >= date.t * 1000 : nowMs < date.t * 1000;
  const tree = ConditionTreeSchema.safeParse(condition).data;
  if (!tree) return null;
  if (tree.c.length === 0) return true;

  const results = tree.c.map(child => evaluateCondition(child, nowMs));
  // One true operand decides an OR, and one false operand decides an AND.
  const decisiveValue = tree.op.endsWith('|');
  const isDecided = results.includes(decisiveValue);
  if (!isDecided && results.includes(null)) return null;
  const result = isDecided ? decisiveValue : !decisiveValue;
  return tree.op.startsWith('!') ? !result : result;
}

export function admitsEveryone(availability: string | null | undefined, nowMs: number): boolean {
  if (!availability) return true;
  try {
    return evaluateCondition(JSON.parse(availability), nowMs) === true;
  } catch {
    return false;
  }
}
