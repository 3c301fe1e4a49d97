import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, layoutStyles, Row } from './layout.tsx';

interface AccessoryRowProps {
  /** At the default text size. */
  minTextWidth: number;
  accessory: ReactNode;
  children: ReactNode;
}

/** Fills its parent row with text. `accessory` moves below the text if it leaves too little width. */
export function AccessoryRow({
  minTextWidth,
  accessory,
  children,
}: AccessoryRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={0} style={[layoutStyles.fill, layoutStyles.wrap]}>
      <Column style={{ flexBasis: minTextWidth * fontScale, flexGrow: 1, flexShrink: 1 }}>
        {children}
      </Column>
      {accessory}
    </Row>
  );
}
