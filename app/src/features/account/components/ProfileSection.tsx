import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar, Card, Column, Icon, Row, Text } from '../../../components/ui';
import { useMe } from '../hooks/useMe';

export function ProfileSection(): ReactElement {
  const me = useMe();
  return (
    <Card onPress={() => router.push('/account')}>
      <Row gap="md">
        <Avatar name={me.name} size={48} />
        <Column grow gap="none">
          <Text variant="subheading">{me.name}</Text>
          <Text variant="caption" color="muted">
            Profile and account
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Card>
  );
}
