import type { ReactElement } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import type { Prompt } from './prompts';
import { Column } from './Stack';
import { Text } from './Text';

export function PromptDialog({ prompt }: { prompt: Prompt }): ReactElement {
  const { title, message, layout, choices, cancelLabel = 'Cancel', settle } = prompt;
  const dismiss = (): void => settle();
  const panel = (
    <Panel onDismiss={dismiss} width={420}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text heading={2} variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </Column>
        <Column gap="sm">
          <View>
            {choices.map(({ label, detail, icon, danger, selected }, index) =>
              layout === 'buttons' ? (
                <Button
                  key={index}
                  label={label}
                  variant={danger ? 'danger' : 'primary'}
                  onPress={() => settle(index)}
                />
              ) : (
                <ListRow
                  key={index}
                  title={label}
                  {...{ detail, icon, danger }}
                  divider={index < choices.length - 1}
                  trailing={
                    selected ? <Icon name="checkmark" color="positive" label="Current" /> : null
                  }
                  onPress={() => settle(index)}
                />
              ),
            )}
          </View>
          <Button label={cancelLabel} variant="secondary" onPress={dismiss} />
        </Column>
      </ScrollView>
    </Panel>
  );
  // iOS refuses to present a modal while another is leaving, and an answer often opens a sheet.
  if (Platform.OS === 'ios') return <View style={StyleSheet.absoluteFill}>{panel}</View>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      {panel}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { padding: space.gutter, gap: space.lg } });
