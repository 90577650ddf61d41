import { describe, expect, it } from 'vitest';
import { connectMoodle, startMoodleClassForFile } from '@halaqa/test/moodle';
import { buildFile, getUnixTime } from '@halaqa/test/moodle-stand-in';

const { site, server, teacher, student, classmate, createCourse } = await startMoodleClassForFile();

async function createAssignment(values = {}) {
  const { room, publishAssignment } = await createCourse();
  const { source, id, path } = await publishAssignment(values);
  async function getHandIn() {
    await server.waitForDueJobs();
    return (await student.get(`${path}/moodle`)).assignment.myHandIn;
  }
  return {
    room,
    source,
    id,
    path,
    getHandIn,
    submit: files => student.submit(id, files).then(getHandIn),
    request: body => student.post(`${path}/moodle/hand-in`, body).then(getHandIn),
    listMoodleFiles: () =>
      (source.submissions.get(student.moodle)?.files ?? []).map(
        file => `${file.filename}=${file.content}`
      ),
  };
}

describe('a submission', () => {
  it('reaches Moodle as the student, which only student and teacher are told', async () => {
    const { path, submit, listMoodleFiles } = await createAssignment();
    const handIn = await submit([
      { name: 'حل الواجب.pdf', content: 'one' },
      { name: 'b.txt', content: 'two' },
    ]);

    expect(handIn.state).toBe('in_moodle');
    expect(listMoodleFiles()).toEqual(['حل الواجب.pdf=one', 'b.txt=two']);
    expect((await teacher.get(`${path}/moodle`)).assignment.handIns).toMatchObject([
      { displayName: student.fullName, state: 'in_moodle' },
    ]);
    expect(JSON.stringify(await classmate.get(`${path}/moodle`))).not.toContain('in_moodle');
  });

  it('keeps both of two files whose names Moodle makes equal', async () => {
    const { submit, listMoodleFiles } = await createAssignment();
    const handIn = await submit([
      { name: 'Q&A.txt', content: 'one' },
      { name: 'QA.txt', content: 'two' },
    ]);
    expect(handIn.state).toBe('in_moodle');
    expect(listMoodleFiles()).toEqual(['QA.txt=one', 'QA (2).txt=two']);
  });

  it('ends with the latest version if that arrives during a hand-in', async () => {
    const { id, submit, listMoodleFiles } = await createAssignment();
    site.beforeCall = async name => {
      if (name !== 'mod_assign_save_submission') return;
      site.beforeCall = null;
      await student.submit(id, [{ content: 'second' }]);
    };
    expect((await submit([{ content: 'first' }])).state).toBe('in_moodle');
    expect(listMoodleFiles()).toEqual(['notes.txt=second']);
  });

  it('is accepted when it is merely late', async () => {
    const { submit } = await createAssignment({ duedate: getUnixTime(-1) });
    expect((await submit()).state).toBe('in_moodle');
  });

  it('keeps the online text that Moodle has', async () => {
    const { source, submit } = await createAssignment();
    source.submissions.set(student.moodle, {
      status: 'submitted',
      files: [],
      onlineText: '<p>Mine</p>',
    });
    expect((await submit()).state).toBe('in_moodle');
    expect(source.submissions.get(student.moodle).onlineText).toBe('<p>Mine</p>');
  });

  it('keeps the pictures of the online text', async () => {
    const { source, submit } = await createAssignment();
    const textFiles = [buildFile('graph.png')];
    source.submissions.set(student.moodle, {
      status: 'submitted',
      files: [],
      onlineText: '<img src="@@PLUGINFILE@@/graph.png">',
      textFiles,
    });
    expect((await submit()).state).toBe('in_moodle');
    expect(source.submissions.get(student.moodle).textFiles).toEqual(textFiles);
  });

  it('is accepted past the cut-off with an extension, which the dates do not show', async () => {
    const { source, submit } = await createAssignment();
    source.cutoffdate = getUnixTime(-1);
    source.extensions.set(student.moodle, getUnixTime(1));
    expect((await submit()).state).toBe('in_moodle');
  });

  it('keeps a percent sign in a file name', async () => {
    const { submit, listMoodleFiles } = await createAssignment();
    await submit([{ name: 'تقرير 100%.pdf', content: 'one' }]);
    expect(listMoodleFiles()).toEqual(['تقرير 100%.pdf=one']);
  });

  it('stays in Moodle after a request to finalize it where there are no drafts', async () => {
    const { submit, request } = await createAssignment();
    await submit();
    expect((await request({ action: 'finalize', version: 1 })).state).toBe('in_moodle');
  });

  it('replaces files that Halaqa did not put there only after the student agrees', async () => {
    const { source, submit, request, listMoodleFiles } = await createAssignment();
    source.submissions.set(student.moodle, {
      status: 'submitted',
      files: [buildFile('own.pdf', 'own')],
    });
    expect(await submit()).toMatchObject({ reason: 'other_files', otherFileNames: ['own.pdf'] });
    expect((await request({ action: 'retry' })).reason).toBe('other_files');
    expect(listMoodleFiles()).toEqual(['own.pdf=own']);

    expect((await request({ action: 'replace_files' })).state).toBe('in_moodle');
    expect(listMoodleFiles()).toEqual(['notes.txt=notes']);
  });

  it('waits for the statement, which Moodle itself does not enforce without drafts', async () => {
    const { submit, request, listMoodleFiles } = await createAssignment({
      requiresubmissionstatement: 1,
    });
    expect((await submit()).reason).toBe('statement_required');
    expect(listMoodleFiles()).toEqual([]);
    expect((await request({ action: 'accept_statement' })).state).toBe('in_moodle');
  });
});

describe('a draft', () => {
  it('is finalized only by a request for its own version', async () => {
    const { source, submit, request } = await createAssignment({ submissiondrafts: 1 });
    await submit();
    expect((await submit()).reason).toBe('draft');
    expect((await request({ action: 'finalize', version: 1 })).reason).toBe('draft');
    expect((await request({ action: 'finalize', version: 2 })).state).toBe('in_moodle');
    expect(source.submissions.get(student.moodle).status).toBe('submitted');
  });

  it('is never finalized while nothing is saved', async () => {
    const { source, request } = await createAssignment({ submissiondrafts: 1 });
    await request({ action: 'finalize', version: 1 });
    expect(source.submissions.size).toBe(0);
  });
});

describe('work that Moodle would lose', () => {
  it.each([
    ['too_many_files', { maxfilesubmissions: 1 }, [{ name: 'a.pdf' }, { name: 'b.pdf' }]],
    ['file_too_large', { maxsubmissionsizebytes: 5 }, [{ content: 'sixsix' }]],
    ['file_type', { filetypeslist: 'document' }, [{ name: 'a.txt' }]],
  ])('is held back with %s, and the earlier file stays', async (reason, values, files) => {
    const { path, submit, listMoodleFiles } = await createAssignment(values);
    await submit([{ name: 'first.PDF', content: 'first' }]);
    expect(await submit(files)).toMatchObject({ state: 'not_in_moodle', reason });
    expect(listMoodleFiles()).toEqual(['first.PDF=first']);
    expect((await student.get(path)).mySubmission.version).toBe(2);
  });

  it.each(['maxUploadBytes', 'maxRequestBytes'])(
    "is reported if over the site's %s",
    async limit => {
      const { submit } = await createAssignment();
      site[limit] = 2;
      expect((await submit()).reason).toBe('file_too_large');
    }
  );

  it('is reported if Moodle drops a file without a warning', async () => {
    const { source, submit } = await createAssignment();
    site.beforeCall = name => {
      if (name === 'mod_assign_save_submission') source.maxfilesubmissions = 1;
    };
    expect((await submit([{ name: 'a.txt' }, { name: 'b.txt' }])).reason).toBe('files_dropped');
  });

  it.each([
    ['moodle_only', { teamsubmission: 1 }],
    ['moodle_only', { acceptsFiles: false }],
    ['no_access', { visible: 0 }],
    ['past_cutoff', { cutoffdate: getUnixTime(-1) }],
    ['not_open', { allowsubmissionsfromdate: getUnixTime(1) }],
    ['locked', { grades: new Map([[student.moodle, { points: 5, comment: '', isLocked: true }]]) }],
    [
      'locked',
      {
        cutoffdate: getUnixTime(-1),
        extensions: new Map([[student.moodle, getUnixTime(1)]]),
        grades: new Map([[student.moodle, { points: 5, comment: '', isLocked: true }]]),
      },
    ],
    [
      'already_submitted',
      {
        submissiondrafts: 1,
        submissions: new Map([[student.moodle, { status: 'submitted', files: [] }]]),
      },
    ],
  ])('is not sent, with the reason %s (%#)', async (reason, values) => {
    const { source, submit, listMoodleFiles } = await createAssignment();
    Object.assign(source, values);
    expect(await submit()).toMatchObject({ state: 'not_in_moodle', reason });
    expect(listMoodleFiles()).toEqual([]);
  });
});

describe('waiting work', () => {
  it('is sent after an outage, during which submitting and chat go on', async () => {
    const { room, submit, getHandIn } = await createAssignment();
    site.outage = 'html';
    expect(await submit()).toMatchObject({ state: 'waiting', reason: 'unreachable' });
    expect(await student.sendMessage(room.id)).toMatchObject({ state: 'sent' });
    site.outage = null;
    await server.runJob('moodle_scheduled_work');
    await expect.poll(getHandIn).toMatchObject({ state: 'in_moodle' });
  });

  it('recognizes its own files after a lost reply', async () => {
    const { submit, getHandIn } = await createAssignment();
    site.loseNextReplyOf = 'mod_assign_save_submission';
    await submit();
    await server.runJob('moodle_scheduled_work');
    await expect.poll(getHandIn).toMatchObject({ state: 'in_moodle' });
  });

  it('resumes when the student reconnects after the token expired', async () => {
    const { submit, getHandIn } = await createAssignment();
    student.moodle.isTokenExpired = true;
    expect(await submit()).toMatchObject({ state: 'waiting', reason: 'expired' });
    await connectMoodle(student);
    expect((await getHandIn()).state).toBe('in_moodle');
  });

  it('is sent when a student connects after submitting', async () => {
    const { submit, getHandIn } = await createAssignment();
    await student.delete('/me/moodle');
    expect(await submit()).toMatchObject({ state: 'not_in_moodle', reason: 'disconnected' });
    await connectMoodle(student);
    expect((await getHandIn()).state).toBe('in_moodle');
  });
});
