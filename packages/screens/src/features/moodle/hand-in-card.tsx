/** Tells a student whether their work is in Moodle, and asks for what only they may decide. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  moodleAssignmentEndpoints,
  type Assignment,
  type HandInRequest,
  type MoodleAssignment,
} from '@halaqa/contract';
import { useAccount } from '../../app/contexts';
import { useAction } from '../../hooks/use-action';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, Button, Card, Column, UserText } from '../../ui';
import { HandInStatus } from './hand-in-status';
import { useMoodleAccount, useMoodleAssignment, useMoodleReload } from './moodle-queries';
import { OpenInMoodleButton } from './open-in-moodle-button';

interface RequestButtonProps {
  assignmentId: string;
  label: string;
  body: HandInRequest;
}

function RequestButton({ assignmentId, label, body }: RequestButtonProps): ReactNode {
  const { api } = useAccount();
  const reload = useMoodleReload();
  const request = useAction(() =>
    api
      .call(moodleAssignmentEndpoints.requestHandIn, { params: { assignmentId }, body })
      .then(reload)
  );
  return <Button label={label} isPending={request.isPending} onPress={request.run} />;
}

interface NextStepProps {
  assignment: Assignment;
  imported: MoodleAssignment;
  isConnected: boolean;
}

function NextStep({ assignment, imported, isConnected }: NextStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, mySubmission } = assignment;
  const { myHandIn, pendingStatement, url } = imported;

  if (!imported.fileLimits || myHandIn?.reason === 'moodle_only') {
    return (
      <>
        {!myHandIn && <AppText>{t('moodleHandIn.reasons.moodle_only')}</AppText>}
        <OpenInMoodleButton url={url} variant="primary" label={t('moodleHandIn.handInOnMoodle')} />
      </>
    );
  }
  if (myHandIn?.state === 'in_moodle') return null;
  if (!isConnected) {
    return (
      <>
        {!myHandIn && <AppText>{t('moodleHandIn.connectFirst')}</AppText>}
        <Button
          variant="secondary"
          label={t('moodle.connectTitle')}
          onPress={() => navigation.navigate('ConnectMoodle')}
        />
      </>
    );
  }
  if (pendingStatement) {
    return (
      <>
        <Column gap="xs">
          <AppText variant="label" color="secondaryText">
            {t('moodleHandIn.statement')}
          </AppText>
          <UserText isParagraph text={pendingStatement} />
        </Column>
        <RequestButton
          assignmentId={id}
          label={t('moodleHandIn.acceptStatement')}
          body={{ action: 'accept_statement' }}
        />
      </>
    );
  }
  if (myHandIn?.state !== 'not_in_moodle' || !mySubmission) return null;
  if (myHandIn.reason === 'draft') {
    const body = { action: 'finalize', version: mySubmission.version } as const;
    return (
      <>
        <RequestButton assignmentId={id} label={t('moodleHandIn.finalize')} body={body} />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('moodleHandIn.finalizeHint')}
        </AppText>
      </>
    );
  }
  return (
    <Column gap="sm">
      {myHandIn.reason === 'other_files' ? (
        <>
          {myHandIn.otherFileNames.map((fileName, index) => (
            <UserText key={index} text={fileName} variant="label" />
          ))}
          <RequestButton
            assignmentId={id}
            label={t('moodleHandIn.replaceFiles')}
            body={{ action: 'replace_files' }}
          />
        </>
      ) : (
        <RequestButton
          assignmentId={id}
          label={t('moodleHandIn.send')}
          body={{ action: 'retry' }}
        />
      )}
      <OpenInMoodleButton url={url} />
    </Column>
  );
}

export function HandInCard({ assignment }: { assignment: Assignment }): ReactNode {
  const imported = useMoodleAssignment(assignment.id).data?.assignment;
  const account = useMoodleAccount().data;
  if (!imported || !account) return null;
  const isConnected = account.state === 'connected';
  const { myHandIn, fileLimits, pendingStatement } = imported;
  if (isConnected && fileLimits && !myHandIn && !pendingStatement) return null;
  return (
    <Card>
      {myHandIn && <HandInStatus handIn={myHandIn} />}
      <NextStep assignment={assignment} imported={imported} isConnected={isConnected} />
    </Card>
  );
}
