import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Column, layoutStyles, Row } from './layout.tsx';
import { Screen } from './screen.tsx';
import { TextField } from './text-field.tsx';
import { SCREEN_PADDING } from './theme.ts';

interface SearchModalProps {
  label: string;
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen search, while mounted. Inside a form, the keyboard would cover the results. */
export function SearchModal(props: SearchModalProps): ReactElement {
  const header = (
    <Row align="flex-end" style={styles.header}>
      <Column style={layoutStyles.fill}>
        <TextField
          label={props.label}
          placeholder={props.placeholder}
          value={props.query}
          onChangeText={props.onQueryChange}
          autoCorrect={false}
          autoFocus
          returnKeyType="search"
        />
      </Column>
      <Button label={props.closeLabel} variant="text" onPress={props.onClose} />
    </Row>
  );
  return (
    <Modal animationType="fade" onRequestClose={props.onClose}>
      <Screen header={header}>{props.children}</Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({ header: { padding: SCREEN_PADDING, paddingBottom: 8 } });
