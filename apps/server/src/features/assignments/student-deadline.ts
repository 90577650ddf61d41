import { sql, type Column, type SQL } from 'drizzle-orm';
import { assignments, extensions } from './tables';

/**
 * One student's deadline, for a query that joins `assignments`. An extension never leaves them
 * less time than the rest of the class has.
 */
export function selectStudentDeadline(studentId: Column): SQL<Date> {
  return sql`greatest(${assignments.deadline}, (
    select ${extensions.deadline} from ${extensions}
    where ${extensions.assignmentId} = ${assignments.id} and ${extensions.studentId} = ${studentId}
  ))`.mapWith(assignments.deadline);
}
