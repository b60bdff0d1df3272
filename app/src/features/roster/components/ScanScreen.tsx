import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Button, Screen, TextField } from '../../../components/ui';
import { inviteCodeIn } from '../services/inviteLink';
import { Scanner } from './Scanner';

export function ScanScreen(): ReactElement {
  const [link, setLink] = useState('');
  const [error, setError] = useState<string>();
  // The camera reports the same code many times a second.
  const hasLeft = useRef(false);

  function follow(text: string): void {
    const code = inviteCodeIn(text);
    if (!code) setError('That is not a Turnout invite. Ask an organizer for the whole link.');
    else if (!hasLeft.current) {
      hasLeft.current = true;
      router.replace(`/join/${code}`);
    }
  }

  return (
    <Screen title="Scan an invite" back="/">
      <Scanner onScan={follow} />
      <TextField
        label="Invite link"
        kind="url"
        value={link}
        error={error}
        onChange={(text) => {
          setLink(text);
          setError(undefined);
        }}
        onSubmitEditing={() => follow(link)}
      />
      <Button label="Join" onPress={() => follow(link)} />
    </Screen>
  );
}
