import { calls, type Reply, type TeamEvent } from '@turnout/shared';
import type { ReactElement } from 'react';
import { Banner, FormSheet, TextField, useForm } from '../../../components/ui';
import { sendReply } from '../services/sendReply';
import { AnswerButtons } from './AnswerButtons';

interface ReplySheetProps {
  title: string;
  event: TeamEvent;
  reply: Reply;
  onClose: () => void;
}

export function ReplySheet({ title, event, reply, onClose }: ReplySheetProps): ReactElement {
  const form = useForm({
    schema: calls.setReply.body,
    initial: { answer: reply.answer, note: reply.note },
    onSubmit: async ({ answer, note }) => {
      if (await sendReply(event, reply, answer, note)) onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} submitLabel="Save reply" onClose={onClose}>
      <AnswerButtons
        tiles
        label="Answer"
        value={form.values.answer}
        onChange={(answer) => form.set({ answer })}
      />
      {form.errors.answer ? <Banner tone="negative" message="Choose an answer." /> : null}
      <TextField label="Note" {...form.field('note')} />
    </FormSheet>
  );
}
