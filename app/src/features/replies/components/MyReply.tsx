import { replyLabel, type Reply, type TeamEvent } from '@turnout/shared';
import { useState, type ReactElement } from 'react';
import { Banner, Column, ListRow, SectionHeading, Text, toastError } from '../../../components/ui';
import { formatSpan } from '../../../utils/dates';
import { useTeam } from '../../teams/hooks/useTeam';
import { useShownReply } from '../hooks/useShownReply';
import { sendReply } from '../services/sendReply';
import { AnswerButtons } from './AnswerButtons';
import { ReplySheet } from './ReplySheet';

interface MyReplyProps {
  event: TeamEvent;
  reply: Reply;
  /** With a heading, tiles and the note. */
  detailed?: boolean;
}

/** The reply of one player whom I answer for. */
export function MyReply({ event, reply: saved, detailed }: MyReplyProps): ReactElement {
  const reply = useShownReply(event.id, saved);
  const isMine = useTeam().profileId === reply.profileId;
  const [isWritingNote, setIsWritingNote] = useState(false);
  const title = isMine ? 'Your reply' : `${reply.name}'s reply`;
  const isNamed = !isMine || event.myReplies.length > 1;

  return (
    <Column gap="sm">
      {detailed && <SectionHeading title={title} />}
      {!detailed && isNamed && (
        <Text variant="label" color="muted">
          {reply.name}
        </Text>
      )}
      {reply.opensAt ? (
        <Banner
          icon="time-outline"
          message={`Regulars reply first. Opens for substitutes by ${formatSpan(reply.opensAt)}.`}
        />
      ) : (
        <AnswerButtons
          label={title}
          tiles={detailed}
          value={reply.answer}
          onChange={(answer) => void sendReply(event, reply, answer).catch(toastError)}
        />
      )}
      {reply.waitlistPos !== null && (
        <Banner
          tone="caution"
          icon="hourglass-outline"
          title={`${replyLabel(reply)}.`}
          message="We'll tell you when a place opens."
        />
      )}
      {reply.excused && <Banner icon="medkit-outline" message={replyLabel(reply)} />}
      {reply.checkAgain && (
        <Banner
          tone="caution"
          title="Check again."
          message="The event changed. Tap your answer to confirm it."
        />
      )}
      {reply.isWaitingToSend && <Banner icon="cloud-upload-outline" message="Waiting to send" />}
      {detailed && reply.answer !== null && (
        <ListRow
          icon="create-outline"
          title={reply.note ? 'Edit note' : 'Add a note'}
          detail={reply.note}
          onPress={() => setIsWritingNote(true)}
        />
      )}
      {isWritingNote && (
        <ReplySheet
          title={title}
          event={event}
          reply={reply}
          onClose={() => setIsWritingNote(false)}
        />
      )}
    </Column>
  );
}
