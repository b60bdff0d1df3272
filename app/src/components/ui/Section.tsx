import type { ReactElement, ReactNode } from 'react';
import { tones, type Tone } from '../../theme';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionHeadingProps {
  title: string;
  /** Makes it the small coloured heading of a group, as in "Going (10)". */
  tone?: Tone;
  action?: Action;
}

export function SectionHeading({ title, tone, action }: SectionHeadingProps): ReactElement {
  return (
    <Row>
      <Text
        heading={2}
        variant={tone ? 'label' : 'heading'}
        color={tone ? tones[tone].ink : 'text'}
        style={{ flex: 1 }}
      >
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

export function Section({
  hint,
  children,
  ...heading
}: SectionHeadingProps & { hint?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading {...heading} />
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
      <Column gap="none">{children}</Column>
    </Column>
  );
}
