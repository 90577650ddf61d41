import type { TestServer } from './test-server';

/** Inserts students named `طالب أحمد <n>` with the alias `Member <n>` directly, without events. */
export async function insertMembers(server: TestServer, roomId: string, count: number) {
  await server.query(
    `with counter as (update rooms set rev = rev + $2 where id = $1 returning rev - $2 as base),
     students as (
       insert into users (id, email, role, full_name, alias, language, created_at)
       select gen_random_uuid(), gen_random_uuid() || '@university.test', 'student', 'طالب أحمد ' || n, 'Member ' || n, 'ar', now()
       from generate_series(1, $2) n returning id),
     numbered as (select id, base + row_number() over () as rev from students, counter)
     insert into memberships (room_id, user_id, role, enrollment, rev, joined_rev, joined_at, last_read_seq, last_read_at)
     select $1, id, 'student', 'joined', rev, rev, now(), rev, now() from numbered`,
    [roomId, count]
  );
}
