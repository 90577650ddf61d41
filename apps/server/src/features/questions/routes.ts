import { questionEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { limitMessageAction } from '../messages/message-request';
import { requireMember } from '../rooms/room-access';
import { countOpenQuestions, listQuestions, listVotedQuestionIds } from './question-queries';
import { markQuestion, setAnswer, setVote, unmarkQuestion } from './question-service';

export const questionsFeature: Feature = {
  routes: [
    defineRoute(questionEndpoints.listQuestions, async ({ db }, { caller, params }) =>
      listQuestions(db, await requireMember(db, caller.id, params.roomId))
    ),
    defineRoute(questionEndpoints.listMyVotes, async ({ db }, { caller, params }) => ({
      items: await listVotedQuestionIds(db, await requireMember(db, caller.id, params.roomId)),
    })),
    defineRoute(questionEndpoints.countOpenQuestions, async ({ db }, { caller }) => ({
      items: await countOpenQuestions(db, caller.id),
    })),
    defineRoute(questionEndpoints.markQuestion, async (context, request) =>
      markQuestion(context, await limitMessageAction(context, request))
    ),
    defineRoute(questionEndpoints.unmarkQuestion, async (context, request) =>
      unmarkQuestion(context, await limitMessageAction(context, request))
    ),
    defineRoute(questionEndpoints.addVote, async (context, request) =>
      setVote(context, await limitMessageAction(context, request), true)
    ),
    defineRoute(questionEndpoints.removeVote, async (context, request) =>
      setVote(context, await limitMessageAction(context, request), false)
    ),
    defineRoute(questionEndpoints.markAnswer, async (context, request) =>
      setAnswer(context, await limitMessageAction(context, request), request.body.answerId)
    ),
    defineRoute(questionEndpoints.unmarkAnswer, async (context, request) =>
      setAnswer(context, await limitMessageAction(context, request), null)
    ),
  ],
};
